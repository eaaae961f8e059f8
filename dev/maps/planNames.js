const STREET_STEMS =
    `Acacia Amani Asali Bahari Baobab Baraka Barley Bustani Cedar Chai Chemchemi Chui
    Coffee Crane Daraja Dhahabu Duma Eland Elimu Faraja Fig Flamingo Furaha Granary Hekima Heron
    Hibiscus Ibis Imani Impala Jacaranda Jasiri Jua Kahawa Karibu Kiboko Kifaru Kilima Kingfisher
    Korongo Kudu Lulu Mango Marula Mason Maua Mavuno Mbuni Meadow Miller Mnazi Msitu Mvule Mwanga
    Mwezi Nandi Ndovu Neema Nuru Nyati Nyota Olive Oryx Papyrus Pelican Potter Quarry Rafiki Safari
    Saffron Shaba Simba Sisal Soko Sunbird Swara Tamarind Tausi Tembo Topi Tumaini Twiga Umoja
    Upendo Ushindi Weaver Wheat Zawadi Ziwa`.split(/\s+/);

const STREET_SUFFIXES = ["Street", "Lane", "Close", "Drive", "Way", "Crescent", "Row", "Rise"];
const MAIN_ROAD_SUFFIXES = ["Road", "Avenue"];

/** From the centre of the town outwards. */
export const NEIGHBOURHOOD_NAMES = `Old Market, Station Quarter, Jacaranda Park, Mill End, Sokoni,
    Clock Tower, Bustani, Flamingo Estate, Kilimani, Granary Hill, Darajani, Weavers' Yard, Maweni,
    Cedar Ridge, Tumaini, Riverside, Mwangaza, Crater View, Upendo Estate, Sisal Works, Miembeni,
    Pelican Point, Nyota Heights, Fig Tree, Kisimani, Barley Fields, Amani Gardens, Quarry Side,
    Mnarani, Sunbird Valley, Mavuno, Olive Grove, Chemchemi, Impala Plains, Msituni,
    Heron Marsh`.split(/,\s+/);

// The stem count is prime, so a name repeats only after every pair has been used.
const buildName = (index, suffixes) =>
    `${STREET_STEMS[(index * 37) % STREET_STEMS.length]} ${suffixes[index % suffixes.length]}`;

export const getStreetName = index => buildName(index, STREET_SUFFIXES);

export const getMainRoadName = index => buildName(index, MAIN_ROAD_SUFFIXES);
