import type { Page } from 'playwright-core';

import { fillField, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

async function openNextTrip(page: Page): Promise<void> {
  await tap(page, 'Places', /^Next trip/);
}

async function enterDestination(page: Page, city: string, country = ''): Promise<void> {
  await tap(page, 'Places', 'Plan a trip');
  await fillField(page, 'Country', country);
  await fillField(page, 'City', city);
}

async function saveTrip(page: Page, city: string, country: string): Promise<void> {
  await enterDestination(page, city, country);
  await tap(page, 'First day', /\b14 January/, 'Save');
}

export const SCENARIOS: Scenario[] = [
  { name: 'trip-typical', run: openNextTrip },
  { name: 'trip-large-text', width: 320, fontScale: 2, run: openNextTrip },
  { name: 'trip-wide', width: 430, run: openNextTrip },
  { name: 'trip-narrow', width: 320, run: openNextTrip },
  {
    name: 'trip-met',
    async run(page) {
      await openNextTrip(page);
      await tap(page, /^We met/);
    },
  },
  { name: 'trip-ambiguous-city', run: (page) => saveTrip(page, 'Springfield', 'USA') },
  { name: 'trip-unknown-village', run: (page) => saveTrip(page, 'Saint-Véran', 'France') },
  { name: 'trip-arabic', run: (page) => saveTrip(page, 'عمّان', 'الأردن') },
  { name: 'trip-japanese', run: (page) => saveTrip(page, '京都', '日本') },
  {
    name: 'trip-list',
    async run(page) {
      await saveTrip(page, 'Lisbon', 'Portugal');
      await tap(page, 'More actions', 'All trips');
    },
  },
  {
    name: 'trip-list-empty',
    async run(page) {
      await openNextTrip(page);
      await tap(page, 'More actions', 'All trips', /^Lyon/, 'More actions', /^Delete trip/);
    },
  },
  {
    name: 'trip-on-today',
    async run(page) {
      await saveTrip(page, 'Lisbon', 'Portugal');
      await tap(page, 'Back', 'Today');
    },
  },
  { name: 'trip-editor-suggestions', run: (page) => enterDestination(page, 'Li') },
  { name: 'trip-editor-ambiguous-city', run: (page) => enterDestination(page, 'Portland', 'USA') },
  {
    name: 'trip-editor-large-text',
    width: 320,
    fontScale: 2,
    run: (page) => enterDestination(page, 'Lyon', 'France'),
  },
  { name: 'trip-editor-errors', run: (page) => tap(page, 'Places', 'Plan a trip', 'Save') },
  {
    name: 'trip-editor-filled',
    async run(page) {
      await openNextTrip(page);
      await tap(page, 'Edit trip');
    },
  },
];
