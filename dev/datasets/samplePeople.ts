import type { PersonFields } from '../../src/domain/people/person';

/** Dates are day offsets from today, so that the sample shows the same states on any day. */
export interface SamplePerson extends Partial<PersonFields> {
  name: string;
  birthday?: { inDays: number; turning?: number };
  talkedDaysAgo?: number;
}

const FRANCE = { country: 'France' };
const PORTUGAL = { country: 'Portugal' };
const GERMANY = { country: 'Germany' };

function createPhones(...values: string[]): PersonFields['phones'] {
  return values.map((value, index) => ({ label: index === 0 ? 'Mobile' : 'Work', value }));
}

/** Invented people. The phone numbers are from the range that is reserved for fiction. */
export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    name: 'Mei Lin',
    city: 'Sydney',
    country: 'Australia',
    circleIds: ['close-friends'],
    birthday: { inDays: 0, turning: 34 },
    phones: createPhones('+44 7700 900101'),
    giftIdeas: [{ id: 'gift-1', title: 'Film for her Pentax' }],
  },
  {
    name: 'Tomás Ferreira',
    city: 'Lisbon',
    ...PORTUGAL,
    circleIds: ['close-friends', 'book-club'],
    birthday: { inDays: 3, turning: 40 },
    talkedDaysAgo: 21,
    phones: createPhones('+44 7700 900102', '+44 7700 900103'),
    emails: [{ label: 'Home', value: 'tomas@example.com' }],
    howMet: 'Shared a night train to Porto in 2016 and argued about novels until dawn.',
    interests: ['Climbing', 'Fado', 'Sourdough'],
    sizes: [
      { label: 'Shoe', value: 'EU 43' },
      { label: 'Shirt', value: 'M' },
    ],
    giftIdeas: [
      { id: 'gift-2', title: 'Pessoa, first edition' },
      { id: 'gift-3', title: 'Chalk bag' },
    ],
    followUps: [{ id: 'follow-up-1', text: 'Ask how the new studio is going', dueDate: null }],
    importantDates: [
      { id: 'date-1', label: 'Wedding anniversary', date: '2019-06-15', yearly: true },
    ],
    notes: 'Allergic to walnuts. His daughter Inês started school in September.',
  },
  {
    name: 'Amara Okafor',
    city: 'Lagos',
    country: 'Nigeria',
    circleIds: ['close-friends'],
    photoUri: 'portrait-1.jpg',
    interests: ['Jazz', 'Running'],
  },
  {
    name: 'Anaïs Dubois',
    city: 'Lyon',
    ...FRANCE,
    circleIds: ['close-friends', 'work'],
    interests: ['Ceramics'],
    birthday: { inDays: 140 },
  },
  {
    name: 'Arjun Mehta',
    city: 'Toronto',
    country: 'Canada',
    circleIds: ['work'],
    notes: 'Wants to try climbing once his shoulder has healed.',
  },
  {
    name: 'Beatriz Costa',
    nickname: 'Bia',
    city: 'Lisbon',
    ...PORTUGAL,
    circleIds: ['family'],
    photoUri: 'portrait-2.jpg',
    birthday: { inDays: 12, turning: 29 },
  },
  { name: 'Ben Hartley', city: 'Leeds', country: 'United Kingdom' },
  {
    name: 'Camille Roux',
    city: 'Lyon',
    ...FRANCE,
    circleIds: ['close-friends'],
    birthday: { inDays: 27, turning: 31 },
    giftIdeas: [
      { id: 'gift-4', title: 'Linen apron' },
      { id: 'gift-5', title: 'Ceramics class' },
    ],
    sizes: [
      { label: 'Shoe', value: 'EU 38' },
      { label: 'Top', value: 'S' },
    ],
  },
  { name: 'Chen Wei', city: 'Singapore', country: 'Singapore', interests: ['Climbing', 'Chess'] },
  {
    name: 'Clara Moreno',
    city: 'Madrid',
    country: 'Spain',
    circleIds: ['book-club'],
    birthday: { inDays: 19 },
  },
  { name: 'Dylan Price', city: 'Perth', country: 'Australia', photoUri: 'missing.jpg' },
  { name: 'Elif Yılmaz', city: 'Istanbul', country: 'Turkey', circleIds: ['work'] },
  { name: 'Émile Garnier', city: 'Paris', ...FRANCE, circleIds: ['book-club'] },
  { name: 'Femi Adeyemi', city: 'Lagos', country: 'Nigeria' },
  {
    name: 'Grace Whitfield',
    nickname: 'Gran',
    city: 'York',
    country: 'UK',
    circleIds: ['family'],
    photoUri: 'portrait-4.jpg',
    isDeceased: true,
    birthday: { inDays: 22, turning: 90 },
    notes: 'Her lemon cake: three eggs, and never open the oven.',
  },
  { name: 'Haruto Kimura', city: 'Osaka', country: 'Japan', circleIds: ['work'] },
  { name: 'Inès Laurent', city: 'Paris', ...FRANCE },
  {
    name: 'Jonas Weber',
    city: 'Berlin',
    ...GERMANY,
    circleIds: ['close-friends'],
    talkedDaysAgo: 54,
    phones: createPhones('+44 7700 900104'),
  },
  { name: 'Katrin Vogel', city: 'Köln', country: 'Deutschland', circleIds: ['work'] },
  { name: 'Leila Haddad', city: 'Marseille', ...FRANCE, birthday: { inDays: 29, turning: 45 } },
  { name: 'Louis Martin', city: 'lyon', ...FRANCE, photoUri: 'portrait-3.jpg' },
  { name: 'Łucja Nowak', city: 'Kraków', country: 'Poland', circleIds: ['family'] },
  {
    name: 'Maximiliana Wilhelmina Alexandra von Hohenzollern-Sigmaringen y Fernández-Díaz',
    city: 'Munich',
    ...GERMANY,
    circleIds: ['family', 'close-friends', 'work', 'book-club'],
  },
  {
    name: 'Maya Goldberg',
    city: 'New York',
    country: 'USA',
    circleIds: ['work'],
    emails: [{ label: 'Work', value: 'maya@example.com' }],
  },
  {
    name: 'Mum 💛',
    city: 'Leeds',
    country: 'United Kingdom',
    circleIds: ['family'],
    contactIntervalDays: 7,
    talkedDaysAgo: 7,
    phones: createPhones('+44 7700 900105'),
  },
  { name: 'Nils Brandt', ...GERMANY },
  { name: 'Noé Favre', city: 'Geneva', country: 'Switzerland' },
  {
    name: 'Olivia Reyes',
    city: 'San Francisco',
    country: 'United States',
    isContactReminderDisabled: true,
  },
  { name: 'Owen Gallagher', city: 'Dublin', country: 'Ireland', isArchived: true },
  {
    name: 'Priya Nair',
    city: 'Mumbai',
    country: 'India',
    circleIds: ['close-friends'],
    talkedDaysAgo: 40,
  },
  { name: 'Quentin' },
  {
    name: 'Rui Almeida',
    city: 'Porto',
    ...PORTUGAL,
    emails: [{ label: 'Home', value: 'rui@example.com' }],
  },
  {
    name: 'Rui M. Almeida',
    city: 'Porto',
    ...PORTUGAL,
    emails: [{ label: '', value: 'rui@example.com' }],
    phones: createPhones('+44 7700 900106'),
    birthday: { inDays: 200, turning: 52 },
  },
  { name: 'Sofia Lind', city: 'Stockholm', country: 'Sweden', talkedDaysAgo: 33 },
  { name: 'Ursula Meier', city: 'Oberwil am See' },
  {
    name: 'Vera Petrova',
    city: 'Vancouver',
    country: 'Canada',
    birthDay: 29,
    birthMonth: 2,
    birthYear: 1992,
  },
  { name: 'Zoë Clarke', city: 'London', country: 'United Kingdom', circleIds: ['book-club'] },
  { name: 'ليلى حسن', city: 'Cairo', country: 'Egypt' },
  { name: '山田 花子', city: 'Tokyo', country: 'Japan', circleIds: ['work'] },
  { name: '김민준', city: 'Seoul', country: 'South Korea' },
];
