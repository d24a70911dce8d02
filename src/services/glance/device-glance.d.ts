import { type Glance } from './glance';

/** Each platform has a file of its own, since `@expo/ui/swift-ui` needs iOS from the moment it is imported. */
export function createDeviceGlance(): Glance;
