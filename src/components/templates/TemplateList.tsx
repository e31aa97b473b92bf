import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ScreenList } from '@/components/common/ScreenList';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { TEMPLATE_SECTOR_LABELS } from '@/domain/templates';
import { formatCount, joinText } from '@/domain/text';
import { useSavedTemplateMenu } from '@/hooks/templates/useSavedTemplateMenu';
import { useSavedTemplates } from '@/hooks/templates/useSavedTemplates';
import {
  buildTemplateCatalogue,
  searchTemplateCatalogue,
  type CatalogueEntry,
} from '@/services/templates/templateCatalogue';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getTemplateIcon } from './templateIcons';

export function TemplateList({ onSelect }: { onSelect: (template: CatalogueEntry) => void }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { data: savedTemplates, isPending, isError, refetch } = useSavedTemplates();
  const savedTemplateMenu = useSavedTemplateMenu();
  const catalogue = useMemo(() => buildTemplateCatalogue(savedTemplates ?? []), [savedTemplates]);
  const templates = searchTemplateCatalogue(catalogue, query);

  function renderTemplate({ item: template, index }: { item: CatalogueEntry; index: number }) {
    const { id, name, sector, content } = template;
    const subtitle = joinText([
      formatCount(content.steps.length, 'step'),
      formatCount(content.hazards.length, 'hazard'),
    ]);
    const isSaved = sector === null;
    return (
      <View>
        {templates[index - 1]?.sector !== sector && (
          <SectionLabel style={styles.sectionLabel}>
            {isSaved ? 'Your templates' : TEMPLATE_SECTOR_LABELS[sector]}
          </SectionLabel>
        )}
        <ListRow
          title={name}
          subtitle={subtitle}
          accessibilityLabel={`${name}, ${subtitle}`}
          leading={<IconTile icon={getTemplateIcon(id)} />}
          chevron={!isSaved}
          action={
            isSaved && (
              <IconButton
                icon={Ellipsis}
                accessibilityLabel={`Options for ${name}`}
                onPress={() => savedTemplateMenu.run(template)}
              />
            )
          }
          onPress={() => onSelect(template)}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search job or trade" />
        {isError && (
          <Banner
            tone="error"
            message="Your saved templates could not be loaded."
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        )}
      </View>
      {/* Saved templates come first, so rows shown before they load would move under the author's finger. */}
      {!isPending && (
        <ScreenList
          data={templates}
          keyExtractor={(template) => template.id}
          renderItem={renderTemplate}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              compact
              icon={SearchX}
              title="No matching templates"
              message="Try another word, or close this and start from a blank page."
            />
          }
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.xs, paddingTop: 0 },
  sectionLabel: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.lg },
}));
