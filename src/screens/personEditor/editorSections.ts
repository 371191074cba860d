import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';

import { PERSON_LIMITS } from '../../domain/people/personLimits';
import type { PersonForm } from '../../domain/personForm/personForm';
import type { TintName } from '../../theme/tints';
import type { PersonEditorSection } from '../routes';
import { BirthdaySection } from './sections/BirthdaySection';
import { CirclesSection } from './sections/CirclesSection';
import { ContactDetailsSection } from './sections/ContactDetailsSection';
import { ContactIntervalSection } from './sections/ContactIntervalSection';
import { createTextSection } from './sections/createTextSection';
import { createBlankImportantDate, ImportantDatesSection } from './sections/ImportantDatesSection';
import { InterestsSection } from './sections/InterestsSection';
import { LocationSection } from './sections/LocationSection';
import type { SectionProps } from './sections/sectionProps';
import { SizesSection } from './sections/SizesSection';

export interface EditorSection {
  name: PersonEditorSection;
  title: string;
  icon: LucideIcon;
  tint: TintName;
  Fields: ComponentType<SectionProps>;
  fieldNames: (keyof PersonForm)[];
  /** The fields whose value shows the section at first. Defaults to `fieldNames`. */
  revealingFieldNames?: (keyof PersonForm)[];
  /** Shown even when empty. The other sections wait under "Add more". */
  isAlwaysShown?: boolean;
  /** The blank row that an empty list starts with. */
  createStartValues?: (id: string) => Partial<PersonForm>;
}

export const EDITOR_SECTIONS: readonly EditorSection[] = [
  {
    name: 'circles',
    title: 'Circles',
    icon: Users,
    tint: 'green',
    Fields: CirclesSection,
    fieldNames: ['circleIds'],
    isAlwaysShown: true,
  },
  {
    name: 'birthday',
    title: 'Birthday',
    icon: Cake,
    tint: 'orange',
    Fields: BirthdaySection,
    fieldNames: ['birthDay', 'birthMonth', 'birthYear'],
    isAlwaysShown: true,
  },
  {
    name: 'location',
    title: 'Where they live',
    icon: MapPin,
    tint: 'teal',
    Fields: LocationSection,
    fieldNames: ['city', 'country', 'timeZone'],
    isAlwaysShown: true,
  },
  {
    name: 'contactDetails',
    title: 'Phone and email',
    icon: Phone,
    tint: 'blue',
    Fields: ContactDetailsSection,
    fieldNames: ['phones', 'emails'],
    createStartValues: () => ({ phones: [{ label: 'Mobile', value: '' }] }),
  },
  {
    name: 'contactInterval',
    title: 'Keeping in touch',
    icon: Clock,
    tint: 'green',
    Fields: ContactIntervalSection,
    fieldNames: ['contactIntervalDays', 'isContactReminderDisabled', 'lastContactAt'],
    // Most people have a `lastContactAt`, which is rarely edited.
    revealingFieldNames: ['contactIntervalDays', 'isContactReminderDisabled'],
  },
  {
    name: 'howMet',
    title: 'How we met',
    icon: Sparkles,
    tint: 'yellow',
    Fields: createTextSection('howMet', {
      label: 'How we met',
      placeholder: 'Where, when, and who introduced you',
      characterLimit: PERSON_LIMITS.howMetLength,
    }),
    fieldNames: ['howMet'],
  },
  {
    name: 'interests',
    title: 'Interests',
    icon: Heart,
    tint: 'orange',
    Fields: InterestsSection,
    fieldNames: ['interests', 'pendingInterest'],
  },
  {
    name: 'sizes',
    title: 'Sizes',
    icon: Shirt,
    tint: 'purple',
    Fields: SizesSection,
    fieldNames: ['sizes'],
    createStartValues: () => ({ sizes: [{ label: '', value: '' }] }),
  },
  {
    name: 'importantDates',
    title: 'Important dates',
    icon: CalendarHeart,
    tint: 'teal',
    Fields: ImportantDatesSection,
    fieldNames: ['importantDates'],
    createStartValues: (id) => ({ importantDates: [createBlankImportantDate(id)] }),
  },
  {
    name: 'notes',
    title: 'Notes',
    icon: NotebookPen,
    tint: 'yellow',
    Fields: createTextSection('notes', {
      label: 'Notes',
      placeholder: 'Anything you don’t want to forget',
      characterLimit: PERSON_LIMITS.notesLength,
    }),
    fieldNames: ['notes'],
  },
];

export function hasSectionValue(section: EditorSection, form: PersonForm): boolean {
  return (section.revealingFieldNames ?? section.fieldNames).some((fieldName) => {
    const value = form[fieldName];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  });
}

/** `errorPaths` are keys of `PersonFormErrors`. */
export function hasSectionError(section: EditorSection, errorPaths: readonly string[]): boolean {
  return errorPaths.some((path) => section.fieldNames.some((name) => path.split('.')[0] === name));
}
