import { clientsApi } from '@crewdocket/domain/api/clients';
import type { Client, ClientInput } from '@crewdocket/domain/schemas/client';

import type { DemoTeam } from './seedTeam';

const CLIENTS: ClientInput[] = [
  {
    name: 'Hotel Marina',
    phone: '+44 1632 960101',
    email: 'facilities@hotel-marina.example',
    getsAutomaticMail: true,
    address: '4 Quay Road, Ashford',
    lat: 51.1437,
    lng: 0.8762,
    accessNotes: 'Sign in at reception. Park in the delivery bay, not at the front.',
  },
  {
    name: 'Birch Dental',
    phone: '+44 1632 960118',
    email: 'office@birch-dental.example',
    address: '18 Mill Lane, Ashford',
    accessNotes: 'Tell the practice manager before turning off the water.',
  },
  {
    name: 'Oak Farm',
    phone: '+44 1632 960342',
    email: 'hello@oak-farm.example',
    address: 'Pluckley Road, Smarden',
    lat: 51.1542,
    lng: 0.7031,
    accessNotes: 'Second track after the bridge. Close the gate: the dog is loose.',
  },
  {
    name: 'Elm Court',
    phone: '+44 1632 960231',
    email: 'caretaker@elm-court.example',
    getsAutomaticMail: true,
    address: '31 Station Road, Ashford',
    accessNotes: 'The caretaker in flat 1 has the plant room key.',
  },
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
O’Brien Joinery,01632 960655,,12 Cobbs Wood Road,Ashford`;

/** Returns the clients to book work for. */
export async function seedClients({ manager }: DemoTeam): Promise<Client[]> {
  const file = new Blob([EXPORTED_CLIENTS]);
  await manager.request(clientsApi.import, { file, query: { fileName: 'customers.csv' } });
  return Promise.all(CLIENTS.map((body) => manager.request(clientsApi.create, { body })));
}

/** The fields of an appointment that picking `client` fills in. */
export function getClientFields({ id, name, phone, address, lat, lng }: Client) {
  return { clientId: id, clientName: name, clientPhone: phone, address, lat, lng };
}
