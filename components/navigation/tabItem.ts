import type { LucideIcon } from 'lucide-react-native';

export interface TabItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}
