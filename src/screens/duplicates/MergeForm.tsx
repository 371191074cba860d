import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import {
  getDefaultChoice,
  listMergeConflicts,
  type MergeChoices,
} from '../../domain/duplicates/mergeFields';
import { planMerge } from '../../domain/duplicates/planMerge';
import type { Person } from '../../domain/people/person';
import { useAppData } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { MergeFieldChoice } from './MergeFieldChoice';
import { MergeOutcome } from './MergeOutcome';
import { PersonSummary } from './PersonSummary';

interface MergeFormProps {
  first: Person;
  second: Person;
  onMerge: (choices: MergeChoices) => void;
}

export function MergeForm({ first, second, onMerge }: MergeFormProps): ReactElement {
  const data = useAppData();
  const [choices, setChoices] = useState<MergeChoices>({});
  const conflicts = listMergeConflicts(first, second);
  const plan = planMerge(data, first, second, choices);

  return (
    <>
      <ScrollContent>
        <LargeTitle
          title="Merge people"
          subtitle={
            conflicts.length > 0
              ? 'Two profiles become one.'
              : 'Two profiles become one. Nothing conflicts.'
          }
        />
        <Card style={styles.people}>
          <PersonSummary person={first} />
          <PersonSummary person={second} />
        </Card>
        {conflicts.length > 0 && (
          <Section title="Choose what to keep">
            {conflicts.map((field) => (
              <MergeFieldChoice
                key={field}
                field={field}
                people={{ first, second }}
                choice={choices[field] ?? getDefaultChoice(first, second, field)}
                onChange={(choice) => setChoices({ ...choices, [field]: choice })}
              />
            ))}
          </Section>
        )}
        <MergeOutcome plan={plan} />
      </ScrollContent>
      <BottomBar>
        <Button title="Merge" icon={Merge} onPress={() => onMerge(choices)} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ people: { gap: spacing.md } });
