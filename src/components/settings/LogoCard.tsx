import Trash from 'lucide-react-native/icons/trash';

import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useOverlay } from '@/components/overlay/useOverlay';
import { usePickFiles } from '@/hooks/files/usePickFiles';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useRunService } from '@/hooks/useRunService';
import { removeLogo, replaceLogo } from '@/services/settings/editCompany';

import { CompanyLogo } from './CompanyLogo';

export function LogoCard() {
  const hasLogo = useCompany().logoPath !== null;
  const { confirm, runWithProgress } = useOverlay();
  const pickFiles = usePickFiles();
  const runService = useRunService();

  const chooseLogo = useAction('Could not add the logo', async () => {
    const [pickedFile] = await pickFiles({ title: 'Company logo', filter: 'image', multiple: false });
    if (pickedFile) await runWithProgress({ title: 'Adding the logo' }, () => runService(replaceLogo, pickedFile));
  });

  const deleteLogo = useAction('Could not remove the logo', async () => {
    const isConfirmed = await confirm({
      title: 'Remove the logo?',
      message: 'New PDFs will show your company name only.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await runService(removeLogo);
  });

  return (
    <ListCard>
      <ListRow
        title={hasLogo ? 'Replace logo' : 'Add logo'}
        subtitle="It prints on a white page."
        leading={<CompanyLogo />}
        chevron={!hasLogo}
        onPress={chooseLogo.run}
        action={
          hasLogo && (
            <IconButton icon={Trash} color="danger" accessibilityLabel="Remove logo" onPress={deleteLogo.run} />
          )
        }
      />
    </ListCard>
  );
}
