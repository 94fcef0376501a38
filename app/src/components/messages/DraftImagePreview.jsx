import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet } from 'react-native';

import { radii } from '../../theme/tokens';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

const THUMBNAIL_SIZE = 64;

export default function DraftImagePreview({ image, isDisabled, onRemove }) {
  return (
    <Card>
      <ListRow
        title="Image attached"
        subtitle="Location and camera details removed"
        leading={
          <Image
            accessible
            role="img"
            aria-label="Preview of the attached image"
            source={{ uri: image.uri }}
            accessibilityIgnoresInvertColors
            style={styles.thumbnail}
          />
        }
        trailing={
          <IconButton icon={X} label="Remove image" isDisabled={isDisabled} onPress={onRemove} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.sm },
});
