// Every brand, company and name here is fictional.

export const OUR_PRODUCT_NAMES = [
    "Riftfresh Mango Juice 500 ml",
    "Riftfresh Passion Juice 500 ml",
    "Riftfresh Orange Juice 1 L",
    "Riftfresh Tropical Juice 1 L",
    "Crater Springs Water 500 ml",
    "Crater Springs Water 1.5 L",
    "Zingo Ginger Soda 350 ml",
    "Zingo Lemon Soda 350 ml",
    "Zingo Cola 350 ml",
    "Highridge Black Tea 100 g",
    "Highridge Black Tea 250 g",
    "Highridge Tangawizi Tea 100 g",
    "Tamu Glucose Biscuits 75 g",
    "Tamu Coconut Biscuits 200 g",
    "Tamu Ginger Snaps 200 g",
    "Krunchi Salted Crisps 50 g",
    "Krunchi Chilli Lemon Crisps 50 g",
    "Shamba Peanut Butter 400 g",
    "Shamba Plum Jam 450 g",
    "Shamba Tomato Sauce 400 g",
];

export const COMPETITOR_OFFERS = [
    { brand: "Sunpeak", product: "Mango Nectar 500 ml", price: 85 },
    { brand: "Sunpeak", product: "Orange Nectar 1 L", price: 190 },
    { brand: "Bluefalls", product: "Still Water 500 ml", price: 35 },
    { brand: "Fizzo", product: "Cola 350 ml", price: 45 },
    { brand: "Goldleaf", product: "Black Tea 100 g", price: 70 },
];

export const CAMPAIGN_NAMES = [
    "Back to School Bundles",
    "Mango Season Cooler Display",
    "Chai Time Shelf Strips",
];

export const DISTRIBUTOR_NAMES = [
    "Lakeview Wholesalers",
    "Crater Road Traders",
    "Flamingo Supply Company",
    "Highland General Agencies",
];

export const SHOP_NAME_PREFIXES = [
    "Amani",
    "Baraka",
    "Neema",
    "Upendo",
    "Tumaini",
    "Jamii",
    "Faraja",
    "Imara",
    "Pamoja",
    "Rafiki",
    "Zawadi",
    "Nuru",
    "Sunrise",
    "Hilltop",
    "Junction",
    "Acacia",
    "Jacaranda",
    "Cornerstone",
    "Green Valley",
    "Blue Gate",
    "Twiga",
    "Simba",
    "Mwangaza",
    "Bahati",
    "Furaha",
    "Umoja",
    "Riverside",
    "Market View",
    "Good Hope",
    "Milele",
    "Salama",
    "Kilele",
    "Mavuno",
    "Tausi",
    "Nyota",
    "Asante",
    "Daraja",
    "Starlight",
    "Olive",
    "Fig Tree",
];

export const SHOP_TYPES = [
    "Stores",
    "Minimart",
    "General Shop",
    "Supermarket",
    "Kiosk",
    "Grocers",
    "Provisions",
    "Self Service",
    "Duka",
    "Café & Shop",
];

export const FIRST_NAMES = [
    "Mary",
    "John",
    "Esther",
    "Samuel",
    "Lucy",
    "David",
    "Mercy",
    "Joseph",
    "Halima",
    "Daniel",
    "Naomi",
    "Yusuf",
];

export const LAST_NAMES = [
    "Kamau",
    "Achieng",
    "Koech",
    "Njeri",
    "Omondi",
    "Mutua",
    "Wafula",
    "Abdi",
    "Kariuki",
    "Moraa",
    "Rono",
    "Shah",
];

export const SHOPKEEPER_COMMENTS = [
    "Mango juice sells out by the weekend.",
    "The last delivery came two days late.",
    "Customers keep asking for smaller packs of tea.",
    "Would stock more water with a branded cooler.",
    "Happy with the new shelf strips.",
    "A competitor is offering 14 days' credit.",
];

export const FOLLOW_UP_TASKS = [
    "Collect the expired stock",
    "Bring new posters and shelf strips",
    "Confirm the juice order was delivered",
    "Discuss a cooler with the owner",
    "Bring the updated price list",
];

export const COMPETITOR_NOTES = [
    "Buy two, get one free",
    "New counter display",
    "Price cut this week",
];
