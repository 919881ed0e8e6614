import type { DisplayRole } from '@versicle/core/output';
import type { LucideIcon } from 'lucide-react-native';
import Cast from 'lucide-react-native/icons/cast';
import Laptop from 'lucide-react-native/icons/laptop';
import Projector from 'lucide-react-native/icons/projector';

export const roleIcons: Record<DisplayRole, LucideIcon> = {
  main: Projector,
  stage: Laptop,
  stream: Cast,
};
