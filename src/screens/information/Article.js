import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Text } from '../../components/Text.js';

/** One card for each of `sections`: `{ icon, accent, title, paragraphs }`. */
export function Article({ sections }) {
  return sections.map(({ icon, accent, title, paragraphs }) => (
    <Card key={title}>
      <FeatureRow icon={icon} accent={accent} title={title} />
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="onSurfaceVariant">
          {paragraph}
        </Text>
      ))}
    </Card>
  ));
}
