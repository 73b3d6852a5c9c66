import { useRef, useState } from 'react';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { Text } from '../../../components/Text.js';
import { hasPhoto } from '../../../domain/milestones/timeline.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../hooks/useServices.js';
import { MilestoneLoader } from '../MilestoneLoader.js';
import { usePhotoAspectRatio } from '../usePhotoAspectRatio.js';
import { CardPreview } from './CardPreview.js';
import { CARD_SIZE } from './cardSize.js';
import { ShareCard } from './ShareCard.js';

function MilestoneShare({ child, milestone }) {
  const { sharing, viewCapture } = useServices();
  const cardRef = useRef(null);
  const photoSize = usePhotoAspectRatio(milestone.localPhotoPath);
  const [imageStatus, setImageStatus] = useState('loading');
  const photoAspectRatio = imageStatus === 'failed' ? null : photoSize.aspectRatio;
  const isCardReady =
    !photoSize.isLoading && (photoAspectRatio === null || imageStatus === 'loaded');
  const isPhotoMissing = isCardReady && photoAspectRatio === null && hasPhoto(milestone);

  const sharingAction = useAsyncAction(async () => {
    const { uri, mimeType } = await viewCapture.captureView(cardRef.current, CARD_SIZE);
    await sharing.shareFile({ uri, mimeType, title: milestone.title });
  });

  const footer = (
    <>
      {isPhotoMissing && (
        <Banner
          tone="warning"
          message="The photo isn’t on this phone, so the card goes without it."
        />
      )}
      {sharingAction.error && (
        <Banner tone="error" title="Couldn’t share the card" message="Please try again." />
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Only this picture is shared.
      </Text>
      <Button
        label="Share this card"
        icon="share-variant-outline"
        isDisabled={!isCardReady}
        isLoading={sharingAction.isRunning}
        onPress={sharingAction.run}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Share with family" />}
      footer={footer}
      isScrollable={false}
    >
      <CardPreview label={`Card for ${milestone.title}`}>
        {!photoSize.isLoading && (
          <ShareCard
            ref={cardRef}
            child={child}
            milestone={milestone}
            photoAspectRatio={photoAspectRatio}
            onPhotoLoad={() => setImageStatus('loaded')}
            onPhotoError={() => setImageStatus('failed')}
          />
        )}
      </CardPreview>
    </Screen>
  );
}

export function MilestoneShareScreen({ route }) {
  return (
    <MilestoneLoader {...route.params}>
      {/* The key resets the load status when sync delivers another photo. */}
      {(records) => <MilestoneShare key={records.milestone.localPhotoPath} {...records} />}
    </MilestoneLoader>
  );
}
