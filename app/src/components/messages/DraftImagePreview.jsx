import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet } from 'react-native';

import { radii } from '../../theme/tokens';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';

const THUMBNAIL_SIZE = 56;

export default function DraftImagePreview({ image, isDisabled, onExpand, onRemove }) {
  return (
    <Card>
      <ListRow
        title="Image attached"
        titleVariant="captionStrong"
        subtitle="Location removed"
        leading={
          <Touchable label="View image full screen" onPress={onExpand}>
            <Image
              source={{ uri: image.uri }}
              accessibilityIgnoresInvertColors
              style={styles.thumbnail}
            />
          </Touchable>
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
