import type { ComponentType } from 'react';

/** A Lucide icon. Import each from `lucide-react-native/icons/NAME`: the index holds them all. */
export type Icon = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
