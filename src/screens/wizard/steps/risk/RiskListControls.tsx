import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FilterChips } from '@/components/common/Chip';
import { SearchField } from '@/components/common/SearchField';
import { countAnswers, type RiskFilter, type RiskListView } from '@/domain/riskListView';
import { formatCount } from '@/domain/text';
import { useHazards } from '@/hooks/documents/documentQueries';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useMissingPrompts } from '@/hooks/hazards/hazardQueries';
import { useAction } from '@/hooks/useAction';
import { addMissingPrompts } from '@/services/documents/editHazards';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface RiskListControlsProps {
  documentId: string;
  editor: DocumentEditor;
  view: RiskListView;
  onChangeQuery: (query: string) => void;
  onSelectFilter: (filter: RiskFilter) => void;
  onAddHazard: () => void;
}

function AnswerFilterChips(props: Pick<RiskListControlsProps, 'documentId' | 'view' | 'onSelectFilter'>) {
  const { data: counts } = useHazards(props.documentId, countAnswers);
  const options = [
    { value: 'All', label: 'All' },
    { value: 'Applicable', label: 'Applicable', count: counts?.applicableCount },
    { value: 'Unanswered', label: 'Unanswered', count: counts?.unansweredCount },
  ] as const;
  return <FilterChips options={options} value={props.view.filter} onChange={props.onSelectFilter} />;
}

function MissingPromptsBanner(props: Pick<RiskListControlsProps, 'documentId' | 'editor' | 'onSelectFilter'>) {
  const { data: prompts = [] } = useMissingPrompts(props.documentId);
  const addPrompts = useAction('Could not add the hazards', async () => {
    await props.editor.runEdit(addMissingPrompts, props.documentId);
    props.onSelectFilter('Unanswered');
  });
  if (prompts.length === 0) return null;
  return (
    <Banner
      message={`Your library has ${formatCount(prompts.length, 'hazard')} that this document does not.`}
      action={{ label: 'Add to this document', onPress: addPrompts.run }}
    />
  );
}

export function RiskListControls(props: RiskListControlsProps) {
  const { documentId, editor, view, onChangeQuery, onSelectFilter, onAddHazard } = props;
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            value={view.query}
            onChangeText={onChangeQuery}
            placeholder="Search"
            accessibilityLabel="Search hazards"
          />
        </View>
        {view.query === '' && (
          <Button label="Add hazard" icon={Plus} variant="secondary" size="small" onPress={onAddHazard} />
        )}
      </View>
      <AnswerFilterChips documentId={documentId} view={view} onSelectFilter={onSelectFilter} />
      <MissingPromptsBanner documentId={documentId} editor={editor} onSelectFilter={onSelectFilter} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { gap: spacing.md, marginBottom: spacing.md },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  search: { flexGrow: 1, flexBasis: 128 },
}));
