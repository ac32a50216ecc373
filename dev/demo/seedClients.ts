import { attachmentsApi } from '@crewdocket/domain/api/attachments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import type { Client, ClientInput } from '@crewdocket/domain/schemas/client';

import type { ApiClient } from './apiClient';
import { drawFloorPlan } from './drawings';

/** The clients of the special cases. */
const NAMED_CLIENTS = {
  hotel: {
    name: 'Hotel Marina',
    phone: '+44 1632 960101',
    email: 'facilities@hotel-marina.example',
    getsAutomaticMail: true,
    address: '4 Quay Road, Ashford',
    lat: 51.1437,
    lng: 0.8762,
    accessNotes: 'Sign in at reception. Park in the delivery bay, not at the front.',
  },
  dentist: {
    name: 'Birch Dental',
    phone: '+44 1632 960118',
    email: 'office@birch-dental.example',
    address: '18 Mill Lane, Ashford',
    accessNotes: 'Tell the practice manager before turning off the water.',
  },
  farm: {
    name: 'Oak Farm',
    phone: '+44 1632 960342',
    email: 'hello@oak-farm.example',
    address: 'Pluckley Road, Smarden',
    lat: 51.1542,
    lng: 0.7031,
    accessNotes: 'Second track after the bridge. Close the gate: the dog is loose.',
  },
  flats: {
    name: 'Elm Court',
    phone: '+44 1632 960231',
    email: 'caretaker@elm-court.example',
    getsAutomaticMail: true,
    address: '31 Station Road, Ashford',
    accessNotes: 'The caretaker in flat 1 has the plant room key.',
  },
} satisfies Record<string, ClientInput>;

export type DemoClients = Record<keyof typeof NAMED_CLIENTS, Client>;

const OTHER_CLIENTS: ClientInput[] = [
  {
    name: 'Town Library',
    phone: '+44 1632 960500',
    email: 'buildings@town-library.example',
    address: '1 Church Road, Ashford',
    lat: 51.1468,
    lng: 0.8729,
  },
  {
    name: 'Corner Bakery',
    phone: '+44 1632 960702',
    address: '2 High Street, Ashford',
    accessNotes: 'Use the back door. The ovens are off after 13:00.',
  },
  {
    name: 'Café Lumière',
    phone: '+44 1632 960809',
    email: 'bonjour@cafe-lumiere.example',
    address: '9 Bank Street, Ashford',
  },
];

/** Its first row is a second record of Birch Dental, to be merged. */
const EXPORTED_CLIENTS = `Display Name,Main Phone #s,E-mails,Service Street 1,Service City
Birch Dental Ltd,01632 960118,,,
Abbey Inn,"01632 960411, 07700 900411",bar@abbey-inn.example,7 Abbey Way,Ashford
O’Brien Joinery,01632 960655,,12 Cobbs Wood Road,Ashford
Apex Gym,01632 960264,desk@apex-gym.example,5 Dover Place,Ashford
Mr Okafor,07700 900132,d.okafor@mail.example,44 Hythe Road,Ashford
Mrs Lindqvist,07700 900276,,3 The Street,Kennington
Kings School,01632 960380,site@kings-school.example,Faversham Road,Kennington
Riverside Vets,01632 960447,office@riverside-vets.example,21 Bridge Street,Wye
Ms Duarte,07700 900518,i.duarte@mail.example,8 Albert Road,Ashford
Village Hall,01632 960573,,The Green,Charing
Stour Garage,01632 960629,parts@stour-garage.example,60 Beaver Road,Ashford
Mr Whitlock,07700 900684,,17 Queens Road,Ashford
Linden House,01632 960736,care@linden-house.example,2 Maidstone Road,Charing
Fern Nursery,01632 960858,hello@fern-nursery.example,11 Church Street,Wye
Dr Anand,07700 900893,r.anand@mail.example,29 Canterbury Road,Ashford
Park Pharmacy,01632 960914,,14 Park Street,Ashford
Weald Print,01632 960962,works@weald-print.example,6 Ellingham Way,Ashford`;

export async function seedClients(manager: ApiClient): Promise<DemoClients> {
  const createClient = (body: ClientInput) => manager.request(clientsApi.create, { body });

  const file = new Blob([EXPORTED_CLIENTS]);
  await manager.request(clientsApi.import, { file, query: { fileName: 'customers.csv' } });
  await Promise.all(OTHER_CLIENTS.map(createClient));
  const clients = {
    hotel: await createClient(NAMED_CLIENTS.hotel),
    dentist: await createClient(NAMED_CLIENTS.dentist),
    farm: await createClient(NAMED_CLIENTS.farm),
    flats: await createClient(NAMED_CLIENTS.flats),
  };
  await manager.request(attachmentsApi.upload, {
    query: { ownerType: 'client', ownerId: clients.hotel.id, name: 'Plant room layout.png' },
    file: new Blob([new Uint8Array(await drawFloorPlan())]),
  });
  return clients;
}

/** The fields of an appointment that picking `client` fills in. */
export function getClientFields({ id, name, phone, address, lat, lng }: Client) {
  return { clientId: id, clientName: name, clientPhone: phone, address, lat, lng };
}
