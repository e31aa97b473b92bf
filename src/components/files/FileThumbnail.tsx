import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Image } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import type { StoredFile } from '@/domain/files';
import { useImageUri } from '@/hooks/files/useImageUri';
import { createThemedStyles } from '@/theme/createThemedStyles';

const FILE_ICONS = {
  'image/jpeg': ImageIcon,
  'image/png': ImageIcon,
  'application/pdf': FileText,
  'application/zip': FileArchive,
};

interface FileThumbnailProps {
  file: Pick<StoredFile, 'mime' | 'thumbnailPath'>;
  size?: number;
}

/** Shows an icon for a file that is not an image, or whose thumbnail cannot be loaded. */
export function FileThumbnail({ file, size = 44 }: FileThumbnailProps) {
  const styles = useStyles();
  const uri = useImageUri(file.thumbnailPath);
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === undefined || uri === failedUri)
    return <IconTile icon={FILE_ICONS[file.mime]} tone="neutral" size={size} />;
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      onError={() => setFailedUri(uri)}
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  image: { borderRadius: radius.field, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.paper },
}));
