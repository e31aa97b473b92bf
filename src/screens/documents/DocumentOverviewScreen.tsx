import { useIsFocused, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientScreen } from '@/components/common/GradientScreen';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusBadge } from '@/components/common/StatusBadge';
import { BrandingPrompt } from '@/components/documents/BrandingPrompt';
import { NextActionCard } from '@/components/documents/NextActionCard';
import { QuickActions } from '@/components/documents/QuickActions';
import { RiskSummaryCard } from '@/components/documents/RiskSummaryCard';
import { SignOffTimeline } from '@/components/documents/SignOffTimeline';
import { StatusNotice } from '@/components/documents/StatusNotice';
import { VersionLinks } from '@/components/documents/VersionLinks';
import { StepList } from '@/components/wizard/StepList';
import { DOCUMENT_TYPE_LABELS, getDisplayTitle, type DocumentContent } from '@/domain/documents';
import { joinText } from '@/domain/text';
import type { WizardStepKey } from '@/domain/wizardSteps';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { useDocumentMenu } from '@/hooks/documents/useDocumentMenu';
import { useEditDocument } from '@/hooks/documents/useEditDocument';
import { usePdfActions } from '@/hooks/share/usePdfActions';
import type { RootNavigation, ScreenProps } from '@/navigation/types';

/** In a narrower window, the footer's two buttons share a row only without their icons. */
const MIN_FOOTER_ICONS_WIDTH = 375;

export function DocumentOverviewScreen({ navigation, route }: ScreenProps<'DocumentOverview'>) {
  const { documentId } = route.params;
  const isFocused = useIsFocused();
  // The overview stays mounted below the wizard, where it must not re-render for every saved edit.
  const query = useDocumentContent(documentId, { isPaused: !isFocused });
  const [content, setContent] = useState(query.data);
  if (isFocused && content !== query.data) setContent(query.data);

  if (content) return <DocumentOverview key={content.document.id} content={content} />;
  return (
    <GradientScreen header={<GradientHeader title="Document" onBack={navigation.goBack} />}>
      <QueryView query={query} padded={false}>
        {() => null}
      </QueryView>
    </GradientScreen>
  );
}

const DocumentOverview = memo(function DocumentOverview({ content }: { content: DocumentContent }) {
  const navigation = useNavigation<RootNavigation>();
  const { document } = content;
  const documentId = document.id;
  const { edit, revise } = useEditDocument(content);
  const menu = useDocumentMenu(content);
  const { generatePdf } = usePdfActions(documentId);
  const hasFooterIcons = useWindowDimensions().width >= MIN_FOOTER_ICONS_WIDTH;

  const openStep = (stepKey: WizardStepKey) => navigation.navigate('Wizard', { documentId, target: { stepKey } });

  const quickActions = [
    { label: 'Edit', icon: Pencil, onPress: edit.run },
    {
      label: 'Attachments',
      icon: Paperclip,
      count: content.attachments.length,
      onPress: () => navigation.navigate('Attachments', { documentId }),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => navigation.navigate('NewDocument', { duplicateSourceId: documentId }),
    },
    { label: 'New revision', icon: GitBranch, onPress: revise.run },
  ];

  return (
    <GradientScreen
      header={
        <GradientHeader
          title={getDisplayTitle(document)}
          subtitle={joinText([DOCUMENT_TYPE_LABELS[document.type], document.projectName], '\n')}
          overline={
            <>
              <StatusBadge status={document.status} />
              <AppText variant="captionStrong" color="onHeaderSecondary">
                {document.ref}
              </AppText>
            </>
          }
          onBack={navigation.goBack}
          action={
            <IconButton icon={Ellipsis} variant="onHeader" accessibilityLabel="More actions" onPress={menu.run} />
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            label="Generate PDF"
            variant="secondary"
            icon={hasFooterIcons ? FileDown : undefined}
            fill
            onPress={generatePdf.run}
          />
          <Button
            label="Share package"
            icon={hasFooterIcons ? Share2 : undefined}
            fill
            onPress={() => navigation.navigate('SharePackage', { documentId })}
          />
        </ActionBar>
      }
    >
      <StatusNotice details={content} />
      <QuickActions actions={quickActions} />
      <NextActionCard details={content} />
      <BrandingPrompt />
      <RiskSummaryCard hazards={content.hazards} onPress={() => openStep('risk')} />
      {document.status !== 'Draft' && <SignOffTimeline document={document} />}
      <VersionLinks details={content} />
      <SectionLabel>Steps</SectionLabel>
      <StepList content={content} onSelectStep={openStep} />
      {/* A Draft has passed no stage yet, so its steps come first. */}
      {document.status === 'Draft' && <SignOffTimeline document={document} />}
    </GradientScreen>
  );
});
