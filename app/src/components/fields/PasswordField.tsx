import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon={Lock}
      button={eye}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
