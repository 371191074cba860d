import { useCallback, useMemo, useState } from 'react';

import { EMPTY_PERSON_FIELDS } from '../../domain/people/person';
import {
  parsePersonForm,
  type PersonFormErrors,
  type PersonFormResult,
} from '../../domain/personForm/parsePersonForm';
import { type PersonForm, toPersonForm } from '../../domain/personForm/personForm';
import { useStore, useToday } from '../../store/storeContext';
import type { StackParamList } from '../routes';
import { EDITOR_SECTIONS, type EditorSection, hasSectionValue } from './editorSections';

const NO_ERRORS: PersonFormErrors = {};

interface PersonFormState {
  personId: string;
  isNew: boolean;
  form: PersonForm;
  hasChanges: boolean;
  /** Empty until the first `validateForm`, and from then on current. */
  errors: PersonFormErrors;
  shownSections: readonly EditorSection[];
  /** The section that the user asked for last. */
  requestedSection: EditorSection | undefined;
  updateForm(values: Partial<PersonForm>): void;
  addSection(section: EditorSection): void;
  validateForm(): PersonFormResult;
}

export function usePersonForm(params: StackParamList['PersonEditor']): PersonFormState {
  const { state, services } = useStore();
  const today = useToday();
  const [requestedSection, setRequestedSection] = useState(
    EDITOR_SECTIONS.find(({ name }) => name === params.section),
  );
  const [{ personId, isNew, initialForm }] = useState(() => {
    const id = params.personId ?? services.idGenerator.createId();
    const person = state.data.people.get(id);
    const values = toPersonForm(
      person ?? { ...EMPTY_PERSON_FIELDS, name: params.initialName ?? '' },
    );
    const startsBlank = requestedSection && !hasSectionValue(requestedSection, values);
    const startValues = startsBlank
      ? requestedSection.createStartValues?.(services.idGenerator.createId())
      : {};
    return { personId: id, isNew: !person, initialForm: { ...values, ...startValues } };
  });
  const [form, setForm] = useState(params.restoredForm ?? initialForm);
  const [shownSections, setShownSections] = useState(() =>
    EDITOR_SECTIONS.filter(
      (section) =>
        section.isAlwaysShown || section === requestedSection || hasSectionValue(section, form),
    ),
  );
  const [isValidating, setIsValidating] = useState(false);
  const errors = useMemo(() => {
    const result = isValidating ? parsePersonForm(form, today) : null;
    return result && !result.isValid ? result.errors : NO_ERRORS;
  }, [isValidating, form, today]);

  const updateForm = useCallback(
    (values: Partial<PersonForm>) => setForm((current) => ({ ...current, ...values })),
    [],
  );
  const addSection = useCallback(
    (section: EditorSection) => {
      setShownSections((sections) => [...sections, section]);
      setRequestedSection(section);
      updateForm(section.createStartValues?.(services.idGenerator.createId()) ?? {});
    },
    [services, updateForm],
  );

  return {
    personId,
    isNew,
    form,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    errors,
    shownSections,
    requestedSection,
    updateForm,
    addSection,
    validateForm() {
      setIsValidating(true);
      return parsePersonForm(form, today);
    },
  };
}
