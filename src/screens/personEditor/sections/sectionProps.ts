import type { PersonFormErrors } from '../../../domain/personForm/parsePersonForm';
import type { PersonForm } from '../../../domain/personForm/personForm';

export interface SectionProps {
  form: PersonForm;
  errors: PersonFormErrors;
  onChange: (values: Partial<PersonForm>) => void;
  /** Set on the section that the user has just asked for. */
  autoFocus: boolean;
}
