import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { IconBadge } from '../../../components/IconBadge.js';
import { MascotDrawing } from '../../../components/mascot/MascotDrawing.js';
import { Photo } from '../../../components/Photo.js';
import { Text } from '../../../components/Text.js';
import { DAY_COLORS } from '../../../constants/colors.js';
import { findPreset } from '../../../constants/milestonePresets.js';
import { DAY_THEME } from '../../../constants/theme.js';
import { getCardContent } from '../../../domain/milestones/cardContent.js';
import { formatDateAndAge } from '../../../domain/milestones/timeline.js';
import { CardBackground } from './CardBackground.js';
import { CARD_SIZE, toPoints } from './cardSize.js';

const MARGIN_PX = 80;
const CONTENT_WIDTH_PX = CARD_SIZE.widthPx - 2 * MARGIN_PX;

/** The image is the same at every system font size. */
function CardText({ sizePx, lineHeightRatio = 1.35, style, ...textProps }) {
  const sizeStyle = { fontSize: toPoints(sizePx), lineHeight: toPoints(sizePx * lineHeightRatio) };
  return <Text allowFontScaling={false} align="center" style={[sizeStyle, style]} {...textProps} />;
}

/**
 * The shared image, in day colors. The whole photo is shown, in the height that the text leaves.
 * With a null `photoAspectRatio`, the milestone's icon replaces it.
 */
export function ShareCard({ ref, child, milestone, photoAspectRatio, onPhotoLoad, onPhotoError }) {
  const hasPhoto = photoAspectRatio !== null;
  const { note, titleSizePx, noteSizePx, iconSizePx } = getCardContent({
    child,
    milestone,
    hasPhoto,
  });
  const { icon, accent } = findPreset(milestone.kind);

  return (
    <ThemeProvider theme={DAY_THEME}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <CardBackground />
        <View style={[styles.content, !hasPhoto && styles.panel]}>
          {hasPhoto ? (
            <View
              style={[
                styles.photoFrame,
                {
                  aspectRatio: photoAspectRatio,
                  maxHeight: toPoints(CONTENT_WIDTH_PX / photoAspectRatio),
                },
              ]}
            >
              <Photo
                localPhotoPath={milestone.localPhotoPath}
                // Android would otherwise still be fading the photo in after onLoad.
                fadeDuration={0}
                onLoad={onPhotoLoad}
                onError={onPhotoError}
                style={styles.photo}
              />
            </View>
          ) : (
            <IconBadge icon={icon} accent={accent} size={toPoints(iconSizePx)} />
          )}
          <View style={styles.texts}>
            <CardText variant="display" sizePx={titleSizePx} lineHeightRatio={1.25}>
              {milestone.title}
            </CardText>
            <CardText variant="title" sizePx={40}>
              {child.name}
            </CardText>
            <CardText color="onSurfaceVariant" sizePx={34}>
              {formatDateAndAge(milestone, child)}
            </CardText>
            {note !== '' && (
              <CardText sizePx={noteSizePx} style={styles.note}>
                {note}
              </CardText>
            )}
          </View>
        </View>
        <View style={styles.logo}>
          <MascotDrawing pose="happy" size={toPoints(120)} />
          <CardText variant="title" color="onSurfaceVariant" sizePx={32}>
            Fennlet
          </CardText>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    width: toPoints(CARD_SIZE.widthPx),
    height: toPoints(CARD_SIZE.heightPx),
    gap: toPoints(20),
    paddingHorizontal: toPoints(MARGIN_PX),
    paddingTop: toPoints(72),
    paddingBottom: toPoints(36),
    backgroundColor: DAY_COLORS.background,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: toPoints(32) },
  photoFrame: {
    flex: 1,
    padding: toPoints(16),
    borderRadius: toPoints(52),
    backgroundColor: DAY_COLORS.surface,
  },
  photo: { flex: 1, borderRadius: toPoints(38) },
  panel: {
    paddingHorizontal: toPoints(48),
    borderRadius: toPoints(64),
    backgroundColor: DAY_COLORS.surface,
  },
  texts: { alignSelf: 'stretch' },
  note: { marginTop: toPoints(20) },
  logo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: toPoints(8) },
});
