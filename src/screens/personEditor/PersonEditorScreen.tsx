import History from 'lucide-react-native/icons/history';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { TopBar } from '../../components/layout/TopBar';
import { Notice } from '../../components/Notice';
import { DiscardChangesDialog } from '../../components/overlays/DiscardChangesDialog';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { savePerson } from '../../store/actions/people';
import { discardDraft, saveDraft } from '../../store/drafts/personDrafts';
import { flushWrites } from '../../store/persistence/flushWrites';
import { useStore } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { AddSectionList } from './AddSectionList';
import { hasSectionError } from './editorSections';
import { NameFields } from './NameFields';
import { PhotoField } from './PhotoField';
import { useDraftAutosave } from './useDraftAutosave';
import { usePersonForm } from './usePersonForm';
import { usePhotoPicking } from './usePhotoPicking';

export function PersonEditorScreen({
  navigation,
  route,
}: ScreenProps<'PersonEditor'>): ReactElement {
  const store = useStore();
  const editor = usePersonForm(route.params);
  const { personId, isNew, form, errors, shownSections, requestedSection, updateForm } = editor;
  const isRestored = route.params.restoredForm !== undefined;
  // A tapped card opens only its own section.
  const [isSingleSection, setIsSingleSection] = useState(route.params.section !== undefined);
  const [isClosing, setIsClosing] = useState(false);
  const scrollViewRef = useRef<ComponentRef<typeof FormContent>>(null);
  const sectionOffsetsRef = useRef(new Map<string, number>());

  useDraftAutosave(personId, editor.hasChanges ? form : null, !isClosing);
  const discardGuard = useDiscardGuard(editor.hasChanges, () => {
    setIsClosing(true);
    void discardDraft(store);
  });
  const photoPicking = usePhotoPicking({
    isRestored,
    onBeforePick: () => saveDraft(store, personId, form),
    onPhotoSaved: (photoUri) => updateForm({ photoUri }),
  });

  function revealErrors(errorPaths: string[]): void {
    const invalidSection = shownSections.find((section) => hasSectionError(section, errorPaths));
    const isNameInvalid = errorPaths.includes('name') || errorPaths.includes('nickname');
    const offset = isNameInvalid ? 0 : sectionOffsetsRef.current.get(invalidSection?.name ?? '');
    if (isNameInvalid || invalidSection !== requestedSection) setIsSingleSection(false);
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: offset ?? 0 });
    store.services.haptics.playFeedback('warning');
  }

  function saveForm(): void {
    const result = editor.validateForm();
    if (!result.isValid) return revealErrors(Object.keys(result.errors));
    setIsClosing(true);
    savePerson(store, personId, result.fields);
    // After a failed write the draft is the only stored copy of the edit.
    void flushWrites(store).then((isSaved) => (isSaved ? discardDraft(store) : undefined));
    store.services.haptics.playFeedback('success');
    discardGuard.allowLeaving();
    if (isNew || isRestored) navigation.replace('PersonDetail', { personId });
    else navigation.goBack();
  }

  const sectionProps = { form, errors, onChange: updateForm };
  const editTitle = isSingleSection ? form.name : 'Edit person';
  return (
    <Screen>
      <TopBar
        title={isNew ? 'New person' : editTitle}
        backButton="cancel"
        onBack={navigation.goBack}
      >
        <Button
          title="Save"
          isCompact
          isDisabled={photoPicking.status === 'saving'}
          onPress={saveForm}
        />
      </TopBar>
      <FormContent ref={scrollViewRef}>
        {isRestored && (
          <Notice
            icon={History}
            tint="blue"
            message="Keeper closed before you saved. Here is what you had entered."
          />
        )}
        {!isSingleSection && (
          <>
            <PhotoField
              person={{ id: personId, name: form.name, photoUri: form.photoUri }}
              picking={photoPicking}
              onRemove={() => updateForm({ photoUri: null })}
            />
            <NameFields {...sectionProps} autoFocus={isNew && !isRestored} />
          </>
        )}
        {shownSections
          .filter((section) => !isSingleSection || section === requestedSection)
          .map((section) => (
            <View
              key={section.name}
              style={styles.section}
              onLayout={({ nativeEvent }) =>
                sectionOffsetsRef.current.set(section.name, nativeEvent.layout.y)
              }
            >
              <Section title={section.title}>
                <section.Fields {...sectionProps} autoFocus={section === requestedSection} />
              </Section>
            </View>
          ))}
        {isSingleSection ? (
          <Button
            title="Edit other details"
            variant="plain"
            onPress={() => setIsSingleSection(false)}
          />
        ) : (
          <View style={styles.section}>
            <AddSectionList shownSections={shownSections} onAdd={editor.addSection} />
          </View>
        )}
      </FormContent>
      <DiscardChangesDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
