import { Column, IconTile, Text } from '../../../components';

/** Opens a short form: an icon, a heading and one explanation. */
export function FormIntro({ icon, tone, heading, message }) {
  return (
    <Column>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <Text color="secondary">{message}</Text>
      </Column>
    </Column>
  );
}
