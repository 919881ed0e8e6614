import type { DisplayRole } from '@versicle/core/output';
import type { LucideIcon } from 'lucide-react-native';
import Cast from 'lucide-react-native/icons/cast';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';

export const roleIcons: Record<DisplayRole, LucideIcon> = {
  main: Monitor,
  stage: Laptop,
  stream: Cast,
};
