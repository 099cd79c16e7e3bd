import type { PostalAddress } from '@countersign/core';

const ADDRESSES: Record<string, [street: string, postcode: string, town: string, country: string]> = {
  'Kestrel IT': ['Falkenweg 8', '04109', 'Leipzig', 'Germany'],
  'Brightline Systems': ['410 Foundry Road', 'TX 78701', 'Austin', 'United States'],
  'Alder & Finch': ['27 Tanner Row', 'LS1 4AB', 'Leeds', 'United Kingdom'],
  Nordbyte: ['Speicherkai 3', '24103', 'Kiel', 'Germany'],
  'Lumen Labs': ['Lichtstraat 14', '5611 AB', 'Eindhoven', 'Netherlands'],
  'Messwerk Jena': ['Prismenweg 5', '07743', 'Jena', 'Germany'],
  'Präzis Aarau': ['Werkgasse 21', '5000', 'Aarau', 'Switzerland'],
  'Corvane Scientific': ['Havenlaan 60', '9000', 'Ghent', 'Belgium'],
  'Ostrava Racking': ['Skladová 17', '702 00', 'Ostrava', 'Czechia'],
  'Norvik Handling': ['Lagergatan 9', '211 20', 'Malmö', 'Sweden'],
  'Verpakt BV': ['Kartonweg 32', '5928 AB', 'Venlo', 'Netherlands'],
  'Marlow Safety': ['6 Harbour Park', 'T12 AB34', 'Cork', 'Ireland'],
  'Schutzwerk Kassel': ['Helmstraße 40', '34117', 'Kassel', 'Germany'],
  'Sécurité Lyonnaise': ['18 rue des Gantiers', '69007', 'Lyon', 'France'],
  'Pinewood Print': ['Setzergasse 2', '99084', 'Erfurt', 'Germany'],
  'Messebau Adler': ['Hallenring 11', '30521', 'Hanover', 'Germany'],
  'Studio Ferrante': ['Via dei Tipografi 7', '20121', 'Milan', 'Italy'],
  'Møbelhuset Aarhus': ['Snedkervej 25', '8000', 'Aarhus', 'Denmark'],
  'Formo Office': ['Tischlerplatz 4', '4020', 'Linz', 'Austria'],
  'Biuro Łódź': ['ul. Stolarska 19', '90-001', 'Łódź', 'Poland'],
  'Calloway Tools': ['Unit 12, Forge Estate', 'V94 CD56', 'Limerick', 'Ireland'],
  'Feinwerk Solingen': ['Schleiferweg 33', '42651', 'Solingen', 'Germany'],
  'Officine Brescia': ['Via delle Fucine 48', '25121', 'Brescia', 'Italy'],
  'Tessellate Software': ['Mosaiigi 10', '10111', 'Tallinn', 'Estonia'],
  'Quillon Licensing': ['15 rue de la Plume', '1450', 'Luxembourg', 'Luxembourg'],
};

export function addressOf(supplier: string): PostalAddress {
  const parts = ADDRESSES[supplier];
  if (!parts) throw new RangeError(`${supplier} has no address`);
  const [street, postcode, town, country] = parts;
  return { street, postcode, town, country };
}
