/** mediabunny is large, so everything that uses it sits behind this one lazy import. */
export const loadContainer = () => import('./lazy');
