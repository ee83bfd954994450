export { Button } from './Button';
export { FieldNote } from './FieldNote';
export { Icon, type IconName } from './Icon';
export { Logo } from './Logo';
export { Notice } from './Notice';
export { TextInput, type TextInputProps } from './TextInput';
export { fonts, layout, type Tone, useIsDesktop, useTheme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export { WelcomeLayout } from './WelcomeLayout';
