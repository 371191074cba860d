import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import type { Person } from '../../../domain/people/person';
import type { PersonEditorSection } from '../../routes';

/** Follow-ups and gift ideas are edited in sheets, and the rest in Person Editor. */
export type DetailSection = PersonEditorSection | 'followUps' | 'giftIdeas';

export const DETAIL_SECTIONS: Record<DetailSection, { title: string; icon: LucideIcon }> = {
  birthday: { title: 'Birthday', icon: Cake },
  contactInterval: { title: 'In touch', icon: Clock },
  contactDetails: { title: 'Phone and email', icon: Phone },
  location: { title: 'Where they live', icon: MapPin },
  circles: { title: 'Circles', icon: Users },
  followUps: { title: 'Follow-ups', icon: ListChecks },
  howMet: { title: 'How we met', icon: Sparkles },
  interests: { title: 'Interests', icon: Heart },
  sizes: { title: 'Sizes', icon: Shirt },
  giftIdeas: { title: 'Gift ideas', icon: Gift },
  importantDates: { title: 'Important dates', icon: CalendarHeart },
  notes: { title: 'Notes', icon: NotebookPen },
};

/** Returns the empty sections that are worth offering for this person. */
export function listEmptySections(person: Person): DetailSection[] {
  const isLiving = !person.isDeceased;
  const candidates: [DetailSection, isOffered: boolean][] = [
    ['birthday', person.birthDay === null],
    ['contactDetails', isLiving && person.phones.length + person.emails.length === 0],
    ['followUps', isLiving && person.followUps.length === 0],
    ['giftIdeas', isLiving && person.giftIdeas.length === 0],
    ['location', person.city === null && person.country === null],
    ['circles', person.circleIds.length === 0],
    ['howMet', person.howMet === null],
    ['interests', person.interests.length === 0],
    ['sizes', isLiving && person.sizes.length === 0],
    ['importantDates', person.importantDates.length === 0],
    ['notes', person.notes === null],
  ];
  return candidates.filter(([, isOffered]) => isOffered).map(([section]) => section);
}
