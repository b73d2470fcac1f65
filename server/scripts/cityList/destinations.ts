/**
 * Islands, coasts and beaches that travellers search for and that the GeoNames list of populated
 * localities lacks or ranks below a namesake. Each point is the main resort, not the summit. The list
 * is model-written; the generator checks each point against a GeoNames town of the same country.
 *
 * Per country code: `Name/Alternate name lat lon`, separated by semicolons.
 */
const DESTINATIONS_BY_COUNTRY: Record<string, string> = {
  AE: 'Palm Jumeirah/Jumeirah Beach 25.11 55.14; Saadiyat Island 24.54 54.43',
  AG: 'Antigua 17.12 -61.85',
  AL: 'Albanian Riviera 40.10 19.74',
  AU: `Bondi Beach -33.89 151.27; Whitsundays/Whitsunday Islands -20.27 148.72;
    Great Barrier Reef -16.92 145.77; Rottnest Island -32.00 115.54; Noosa -26.39 153.09;
    Kangaroo Island -35.66 137.64; Sunshine Coast -26.66 153.10; Phillip Island -38.45 145.24`,
  BG: 'Sunny Beach 42.69 27.71; Golden Sands 43.28 28.04',
  BL: 'St Barts/St Barths 17.90 -62.85',
  BQ: 'Bonaire 12.15 -68.27',
  BR: `Copacabana -22.97 -43.18; Ipanema -22.99 -43.20; Búzios -22.75 -41.88;
    Ilha Grande -23.14 -44.17; Porto de Galinhas -8.50 -35.00`,
  BS: `Paradise Island 25.08 -77.32; Exuma 23.52 -75.79; Grand Bahama 26.53 -78.70;
    Eleuthera 25.20 -76.24; Bimini 25.73 -79.30`,
  BZ: 'Ambergris Caye 17.92 -87.96',
  CA: 'Vancouver Island 49.17 -123.94',
  CK: 'Rarotonga -21.21 -159.78',
  CL: 'Easter Island/Rapa Nui -27.15 -109.43',
  CN: 'Hainan 18.25 109.51',
  CU: 'Cayo Coco 22.51 -78.41',
  CV: 'Sal 16.60 -22.91; Boa Vista 16.18 -22.92',
  DE: 'Sylt 54.91 8.31; Rügen 54.40 13.61; Usedom 53.95 14.17; Lake Constance/Bodensee 47.66 9.18',
  DK: 'Bornholm 55.10 14.70',
  DO: 'Bávaro 18.68 -68.42',
  EC: 'Galápagos/Galapagos Islands -0.74 -90.31',
  EG: 'Sharm el-Sheikh/Sharm 27.92 34.33; Red Sea Riviera 27.26 33.81',
  ES: `Mallorca/Majorca 39.57 2.65; Menorca/Minorca 39.89 4.26; Ibiza/Eivissa 38.91 1.43;
    Formentera 38.71 1.43; Tenerife/Teneriffa 28.06 -16.73; Gran Canaria 27.76 -15.58;
    Lanzarote 28.92 -13.66; Fuerteventura 28.50 -13.86; La Palma 28.68 -17.76;
    La Gomera 28.09 -17.11; El Hierro 27.81 -17.92; Canary Islands/Canaries/Canarias 28.12 -15.43;
    Costa del Sol 36.51 -4.89; Costa Brava 41.70 2.85; Costa Blanca 38.54 -0.13;
    Costa Dorada/Costa Daurada 41.08 1.14; Costa de la Luz 36.28 -6.09; Costa Adeje 28.09 -16.74;
    Magaluf 39.51 2.54`,
  FJ: 'Denarau -17.77 177.38; Fiji/Viti Levu -17.80 177.42',
  FR: `French Riviera/Côte d'Azur 43.70 7.27; Corsica/Corse 41.92 8.74; Provence 43.53 5.45;
    Île de Ré 46.20 -1.37; Île d'Oléron 45.94 -1.31`,
  GB: `Cornwall 50.42 -5.07; Devon 50.46 -3.53; Dorset 50.61 -2.46; Isle of Wight 50.70 -1.29;
    Isles of Scilly 49.91 -6.31; Isle of Skye/Skye 57.41 -6.20; Anglesey 53.26 -4.31;
    Lake District 54.38 -2.91`,
  GR: `Santorini/Thira/Thera 36.42 25.43; Crete/Kriti/Kreta 35.34 25.13; Mykonos 37.45 25.33;
    Rhodes/Rodos/Rhodos 36.44 28.22; Corfu/Kerkyra 39.62 19.92; Zakynthos/Zante 37.78 20.90;
    Kos 36.89 27.29; Kefalonia/Cephalonia 38.18 20.49; Lefkada/Lefkas 38.83 20.70;
    Paros 37.08 25.15; Naxos 37.10 25.38; Milos 36.74 24.43; Ios 36.72 25.28; Samos 37.76 26.98;
    Skiathos 39.16 23.49; Skopelos 39.12 23.73; Thassos/Thasos 40.78 24.71; Hydra 37.35 23.47;
    Lesbos/Lesvos 39.11 26.56; Halkidiki/Chalkidiki 40.10 23.44; Paxos/Paxi 39.20 20.19;
    Karpathos 35.51 27.21; Sifnos 36.97 24.72; Syros 37.44 24.94; Cyclades 37.10 25.38`,
  HN: 'Roatán 16.32 -86.54',
  HR: `Hvar 43.17 16.44; Brač 43.26 16.66; Korčula 42.96 17.14; Krk 45.03 14.58;
    Istria 45.08 13.64; Dalmatia/Dalmatian Coast 43.51 16.44`,
  ID: `Bali -8.72 115.17; Lombok -8.50 116.05; Gili Islands/Gili Trawangan -8.35 116.04;
    Nusa Penida -8.68 115.55; Nusa Dua -8.80 115.23; Seminyak -8.69 115.16; Canggu -8.65 115.13;
    Uluwatu -8.82 115.09; Komodo -8.50 119.89; Bintan 1.18 104.35`,
  IL: 'Dead Sea 31.20 35.36',
  IN: 'Goa 15.54 73.76; Andaman Islands 11.67 92.75',
  IT: `Sicily/Sicilia 38.12 13.36; Sardinia/Sardegna 39.22 9.12; Capri 40.55 14.24;
    Ischia 40.74 13.95; Elba 42.81 10.32; Amalfi Coast 40.63 14.60; Cinque Terre 44.13 9.68;
    Costa Smeralda 41.13 9.53; Lake Como 45.99 9.26; Lake Garda 45.50 10.61; Salento 40.06 17.99;
    Lake Maggiore 45.88 8.54; Puglia/Apulia 41.12 16.87; Italian Riviera 44.33 9.21`,
  JP: 'Okinawa 26.21 127.68',
  KE: 'Diani Beach -4.28 39.59',
  KH: 'Koh Rong 10.67 103.27',
  KR: 'Jeju 33.51 126.52',
  KY: 'Grand Cayman/Seven Mile Beach 19.33 -81.38',
  MT: 'Malta 35.90 14.51; Gozo 36.04 14.24',
  MX: `Riviera Maya 20.63 -87.08; Los Cabos/Cabo 22.89 -109.91; Cozumel 20.51 -86.95;
    Holbox/Isla Holbox 21.52 -87.38; Riviera Nayarit 20.70 -105.29; Huatulco 15.77 -96.13`,
  MY: 'Langkawi 6.29 99.73; Penang 5.41 100.34; Perhentian Islands 5.91 102.73',
  NL: 'Texel 53.05 4.80',
  NZ: 'Waiheke Island -36.79 175.03; Bay of Islands -35.28 174.09',
  PF: 'Bora Bora -16.50 -151.75; Tahiti -17.54 -149.57; Moorea -17.49 -149.82',
  PH: `Boracay 11.97 121.92; Palawan 9.74 118.74; Siargao 9.78 126.16; Bohol 9.58 123.75`,
  PT: `Algarve 37.09 -8.25; Madeira 32.67 -16.93; Azores/Açores/São Miguel 37.74 -25.67;
    Porto Santo 33.06 -16.33`,
  SC: 'Mahé -4.62 55.45; Praslin -4.33 55.75',
  SE: 'Gotland 57.64 18.30; Öland 56.88 16.66',
  SX: 'Saint Maarten/Sint Maarten 18.03 -63.05',
  TC: 'Providenciales/Grace Bay 21.79 -72.20',
  TH: `Phuket 7.89 98.40; Koh Samui 9.53 100.06; Koh Phangan/Ko Pha Ngan 9.71 100.00;
    Koh Tao 10.10 99.83; Koh Phi Phi/Phi Phi Islands 7.74 98.77; Koh Lanta 7.62 99.03;
    Koh Chang 12.10 102.27; Khao Lak 8.64 98.25; Railay Beach 8.01 98.84`,
  TN: 'Djerba/Jerba 33.81 10.99',
  TR: 'Turkish Riviera 36.89 30.70; Cappadocia 38.64 34.83',
  TT: 'Tobago 11.18 -60.74',
  TZ: 'Zanzibar -6.16 39.20',
  US: `Waikiki/Waikiki Beach 21.28 -157.83; Maui 20.76 -156.45; Oahu 21.31 -157.86;
    Kauai 21.98 -159.37; Big Island/Kona 19.64 -156.00; Molokai 21.09 -157.02;
    Hawaii 21.31 -157.86; South Beach 25.78 -80.13; Florida Keys 24.71 -81.09;
    Outer Banks/OBX 35.96 -75.62; Cape Cod 41.65 -70.28; Martha's Vineyard 41.39 -70.51;
    The Hamptons/Hamptons 40.88 -72.39; Jersey Shore 39.94 -74.07; Long Island 40.73 -73.21;
    Venice Beach 33.99 -118.47; Catalina Island 33.34 -118.33; Lake Tahoe 38.94 -119.98;
    Clearwater Beach 27.98 -82.83; Amelia Island 30.67 -81.46; Coney Island 40.58 -73.98`,
  VE: 'Margarita Island/Isla de Margarita 10.96 -63.85',
  VG: 'Tortola 18.43 -64.62',
  VI: 'St Thomas 18.34 -64.93; St John 18.33 -64.79; St Croix 17.75 -64.70',
  VN: 'Phú Quốc 10.22 103.96; Ha Long Bay/Halong Bay 20.95 107.07; Mũi Né 10.93 108.28',
};

export interface Destination {
  countryCode: string;
  names: string[];
  lat: number;
  lon: number;
}

export function listDestinations(): Destination[] {
  return Object.entries(DESTINATIONS_BY_COUNTRY).flatMap(([countryCode, entries]) =>
    entries.split(';').map((entry) => {
      const words = entry.trim().split(' ');
      const [lat, lon] = words.splice(-2);
      return { countryCode, names: words.join(' ').split('/'), lat: Number(lat), lon: Number(lon) };
    }),
  );
}
