import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ASSIGNABLE_ROLES, ROLES } from '../../constants/roles';
import type { AssignableRole, Role } from '../../domain/types';
import { SelectableRow } from '../SelectableRow/SelectableRow';
import { useStyles } from './RolePicker.styles';

interface RolePickerProps {
  value: Role;
  disabled?: boolean;
  onChange(role: AssignableRole): void;
}

export function RolePicker({
  value,
  disabled,
  onChange,
}: RolePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Role" style={styles.group}>
      {ASSIGNABLE_ROLES.map(role => (
        <SelectableRow
          key={role}
          role="radio"
          title={ROLES[role].label}
          description={ROLES[role].description}
          isSelected={role === value}
          disabled={disabled}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
