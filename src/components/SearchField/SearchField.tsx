import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AppTextInput } from '../AppTextInput/AppTextInput';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.field}>
      <Icon icon={Search} color="mutedText" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}
