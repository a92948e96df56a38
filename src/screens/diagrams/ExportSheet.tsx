import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { PermissionDeniedSheet } from '@/components/sheets/PermissionDeniedSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { createStyles, radii, spacing, useColors } from '@/theme';

import { ExportPoster, type ExportPicture } from './ExportPoster';

/** Lets the poster mount natively, and the sheet finish sliding in. */
const CAPTURE_DELAY_MS = 300;

interface ExportSheetProps {
  title: string;
  picture: ExportPicture;
  onClose: () => void;
}

/** Captures the whole diagram, shows the image, and saves or shares it. */
export function ExportSheet({ title, picture, onClose }: ExportSheetProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocalization();
  const services = useServices();
  const showToast = useToast();
  const previewHeight = useWindowDimensions().height / 2;
  const posterRef = useRef<View>(null);

  const capture = useMutation({ mutationFn: (view: View) => services.captureViewAsPng(view) });
  const sharing = useMutation({
    mutationFn: (uri: string) => services.shareFile(uri, 'image/png'),
  });
  const saving = useMutation({
    mutationFn: (uri: string) => services.saveToPhotoLibrary(uri),
    onSuccess: (result) => {
      if (result !== 'saved') return;
      services.playHaptic('impact');
      showToast({ message: t('diagrams.imageSaved') });
      onClose();
    },
  });

  const { data: imageUri, isIdle, mutate: captureView } = capture;
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => {
      if (posterRef.current) captureView(posterRef.current);
    }, CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, captureView]);

  const isDisabled = !imageUri || saving.isPending || sharing.isPending;
  const footer = (
    <>
      {(saving.isError || sharing.isError) && <Notice isError message={t('diagrams.imageError')} />}
      <ButtonRow>
        <Button
          label={t('diagrams.shareImage')}
          glyph={Share}
          variant="tonal"
          disabled={isDisabled}
          onPress={() => imageUri && sharing.mutate(imageUri)}
        />
        <Button
          label={t('diagrams.saveImage')}
          glyph={Download}
          disabled={isDisabled}
          onPress={() => imageUri && saving.mutate(imageUri)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      {!imageUri && <ExportPoster ref={posterRef} title={title} picture={picture} />}
      <Sheet title={t('diagrams.exportTitle')} footer={footer} onClose={onClose}>
        <View style={[styles.preview, { height: previewHeight }]}>
          {imageUri && (
            <Image
              accessible
              accessibilityLabel={t('diagrams.exportPreview')}
              source={imageUri}
              contentFit="contain"
              cachePolicy="none"
              style={styles.image}
            />
          )}
          {capture.isError && (
            <Notice
              isError
              message={t('diagrams.exportError')}
              action={{ label: t('common.retry'), onPress: capture.reset }}
            />
          )}
          {(isIdle || capture.isPending) && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
        </View>
      </Sheet>
      {saving.data === 'permissionDenied' && (
        <PermissionDeniedSheet
          title={t('diagrams.permissionTitle')}
          message={t('diagrams.permissionMessage')}
          onClose={saving.reset}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
}));
