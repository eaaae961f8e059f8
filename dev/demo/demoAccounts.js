export const DEMO_PASSWORD = "shelftrail-demo";

export const DEMO_CENTER = { lat: -0.285, lng: 36.07 };

export const DEMO_ACCOUNTS = [
    { name: "Grace Wanjiru", email: "grace@riftfresh.example", role: "supervisor" },
    { name: "Brian Otieno", email: "brian@riftfresh.example", role: "rep" },
    { name: "Faith Chebet", email: "faith@riftfresh.example", role: "rep" },
    { name: "Kevin Mwangi", email: "kevin@riftfresh.example", role: "rep" },
    { name: "Amina Hassan", email: "amina@riftfresh.example", role: "rep" },
    { name: "Peter Kiprono", email: "peter@riftfresh.example", role: "rep" },
];
