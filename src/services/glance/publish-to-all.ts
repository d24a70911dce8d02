import { type Glance } from './glance';

export type Publish = Glance['publish'];

/**
 * Never rejects. A surface can refuse for everyday reasons, such as live
 * activities being turned off, and the next publish tries it again.
 */
export function publishToAll(surfaces: Publish[]): Publish {
  return async (snapshot) => {
    await Promise.allSettled(
      surfaces.map(async (publish) => publish(snapshot))
    );
  };
}
