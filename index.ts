import { createDeviceServices } from '@/services/device-services';
import { start } from '@/shell/start';

start(createDeviceServices());
