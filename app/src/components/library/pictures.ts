import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { Tone } from '../../theme/themes';

interface Picture {
  icon: LucideIcon;
  tone: Tone;
}

const PICTURES: Record<string, Picture> = {
  cafe: { icon: Coffee, tone: 'warning' },
  restaurant: { icon: Utensils, tone: 'danger' },
  bakery: { icon: Croissant, tone: 'warning' },
  grocery: { icon: ShoppingBasket, tone: 'success' },
  'clothes-shop': { icon: Shirt, tone: 'away' },
  pharmacy: { icon: Pill, tone: 'danger' },
  salon: { icon: Scissors, tone: 'away' },
  hotel: { icon: BedDouble, tone: 'primary' },
  gym: { icon: Dumbbell, tone: 'warning' },
  clinic: { icon: Stethoscope, tone: 'success' },
  office: { icon: Briefcase, tone: 'primary' },
  warehouse: { icon: Warehouse, tone: 'warning' },
  'fitness-coach': { icon: HeartPulse, tone: 'danger' },
  dietitian: { icon: Apple, tone: 'success' },
  'year-end': { icon: CalendarCheck, tone: 'primary' },
};

/** The server may know business types that are newer than this app. */
export function pictureOf(businessType: string): Picture {
  return PICTURES[businessType] ?? { icon: Store, tone: 'primary' };
}
