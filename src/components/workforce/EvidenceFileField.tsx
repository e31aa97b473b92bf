import Camera from 'lucide-react-native/icons/camera';
import { Image, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { formatFileDescription } from '@/domain/fileImport';
import { isImageMime, type StoredFile } from '@/domain/files';
import { useImageUri } from '@/hooks/files/useImageUri';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface EvidenceFileFieldProps {
  file: StoredFile | null;
  error?: string;
  onChoose: () => void;
  onOpen: (file: StoredFile) => void;
}

export function EvidenceFileField({ file, error, onChoose, onOpen }: EvidenceFileFieldProps) {
  const styles = useStyles();
  const imageUri = useImageUri(file && isImageMime(file.mime) ? file.filePath : null);
  return (
    <Field label="Photo or file" hideLabel error={error}>
      {file ? (
        <ListCard>
          {imageUri && (
            <Touchable aria-label="Enlarge photo" onPress={() => onOpen(file)} style={styles.preview}>
              <Image
                accessibilityIgnoresInvertColors
                source={{ uri: imageUri }}
                resizeMode="contain"
                style={styles.image}
              />
            </Touchable>
          )}
          <ListRow
            title="View file"
            subtitle={formatFileDescription(file)}
            leading={!isImageMime(file.mime) && <FileThumbnail file={file} />}
            onPress={() => onOpen(file)}
            action={
              <View style={styles.replaceButton}>
                <Button
                  label="Replace"
                  accessibilityLabel="Replace file"
                  variant="secondary"
                  size="small"
                  onPress={onChoose}
                />
              </View>
            }
          />
        </ListCard>
      ) : (
        <Touchable
          aria-label="Add a photo or file"
          onPress={() => onChoose()}
          style={[styles.placeholder, !!error && styles.invalid]}
        >
          <IconTile icon={Camera} size={48} />
          <View>
            <AppText variant="heading" align="center">
              Add a photo or file
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              From your camera, photos or files
            </AppText>
          </View>
        </Touchable>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  placeholder: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  preview: { height: 190, padding: spacing.md, backgroundColor: colors.surfaceSunken },
  image: { flex: 1 },
  replaceButton: { padding: spacing.sm },
}));
