import type { ToolKind } from '../../lib/storage/toolSchemas';
import type { IconName } from '../controls/Icon';

export const TOOLS: Record<ToolKind, { path: string; icon: IconName }> = {
  coil: { path: '/tools/coil', icon: 'heating-coil' },
  load: { path: '/tools/load', icon: 'home-thermometer-outline' },
  mix: { path: '/tools/mix', icon: 'call-merge' },
  outdoorAir: { path: '/tools/outdoor-air', icon: 'weather-windy' },
  roomCheck: { path: '/tools/room', icon: 'clipboard-check-outline' },
  airHandler: { path: '/tools/air-handler', icon: 'hvac' },
};
