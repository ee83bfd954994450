import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, line, page } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';

export const latitude = z.number('invalid_latitude').min(-90).max(90);
export const longitude = z.number('invalid_longitude').min(-180).max(180);

export const siteFields = z.object({
  revision,
  name: line(100),
  lat: latitude,
  lng: longitude,
  radiusM: z.int('invalid_radius').min(50).max(1000),
});
export type SiteFields = z.output<typeof siteFields>;

export const site = siteFields.extend({ id });
export type Site = z.output<typeof site>;

const mapTiles = z.object({ url: z.string().nullable(), credit: z.string().nullable() });
export type MapTiles = z.output<typeof mapTiles>;

export const siteRoutes = defineRoutes({
  getMapTiles: {
    method: 'GET',
    path: '/map-tiles',
    access: 'company.manage',
    summary: "Where the operator's street tiles are, if there are any",
    response: mapTiles,
  },
  listSites: {
    method: 'GET',
    path: '/sites',
    access: 'company.manage',
    summary: "All of the company's sites",
    response: page(site),
  },
  createSite: {
    method: 'POST',
    path: '/sites',
    access: 'company.manage',
    status: 201,
    summary: 'Add a site',
    body: siteFields,
    response: site,
  },
  updateSite: {
    method: 'PUT',
    path: '/sites/:id',
    access: 'company.manage',
    summary: 'Change a site. Earlier punches keep the centre and radius that they were judged by',
    params: idParams,
    body: siteFields,
    response: site,
  },
  deleteSite: {
    method: 'DELETE',
    path: '/sites/:id',
    access: 'company.manage',
    summary: 'Archive a site',
    params: idParams,
  },
});

export const siteErrors = defineErrors({
  invalid_latitude: { en: 'Latitude goes from -90 to 90.', pt: 'A latitude vai de -90 a 90.' },
  invalid_longitude: { en: 'Longitude goes from -180 to 180.', pt: 'A longitude vai de -180 a 180.' },
  invalid_coordinates: {
    en: 'Type a latitude and a longitude, like -23.5614, -46.6559.',
    pt: 'Digite a latitude e a longitude, como -23.5614, -46.6559.',
  },
  link_without_coordinates: {
    en: 'This link holds no coordinates. Open it, then copy the full address or the point’s coordinates.',
    pt: 'Este link não traz coordenadas. Abra-o e copie o endereço completo ou as coordenadas do ponto.',
  },
  invalid_radius: {
    en: 'The radius is a whole number from 50 to 1000 m.',
    pt: 'O raio é um número inteiro de 50 a 1000 m.',
  },
});
