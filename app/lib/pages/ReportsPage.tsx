import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '../components/commons/CardList';
import { SelectChip } from '../components/commons/Chip';
import { Page } from '../components/commons/Page';
import { Section } from '../components/commons/Section';
import { EmptyState, Unloaded } from '../components/commons/States';
import { Text } from '../components/primitives/Text';
import { ReportCard } from '../components/reports/ReportCard';
import { ReportForm } from '../components/reports/ReportForm';
import { useCan, usePlants, useReports } from '../hooks/data';
import { tw } from '../utils/theme';

export function ReportsPage(): ReactElement {
  const plantList = usePlants();
  const plants = plantList.data ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const plantId = plants.find(({ id }) => id === chosenId)?.id;
  const reports = useReports(plantId);
  const mayGenerate = useCan('operate');
  const [first] = plants;
  const empty =
    mayGenerate && first ? (
      <Text colour="moss">No reports yet. Generate one above.</Text>
    ) : (
      <EmptyState
        icon={FileText}
        title="No reports yet"
        message={
          first
            ? 'Ask an operator or an administrator to generate one.'
            : 'A report needs a plant, which an administrator adds under Plants.'
        }
      />
    );
  const header = (
    <View style={tw`gap-2 pb-2`}>
      {mayGenerate && first && <ReportForm plants={plants} firstId={first.id} />}
      <Section
        title="Past reports"
        action={
          plants.length > 1 && (
            <View style={tw`max-w-[55%]`}>
              <SelectChip<string | undefined>
                label="Reports of"
                dark={plantId !== undefined}
                options={[
                  { value: undefined, label: 'All plants' },
                  ...plants.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={plantId}
                onChange={setChosenId}
              />
            </View>
          )
        }
      />
    </View>
  );
  return (
    <Page title="Reports">
      <CardList
        items={reports.data ?? []}
        renderCard={(report) => <ReportCard report={report} />}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={
          reports.data && plantList.data ? empty : <Unloaded resource={reports.data ? plantList : reports} />
        }
      />
    </Page>
  );
}
