import { useLoadRetry, type ImageNode } from '@versicle/core/output';
import { useState, type ReactElement } from 'react';
import styles from './output.module.css';

/** Stays transparent until the image has loaded, so a partial or broken image never shows. */
export function ImageNodeView({ node }: { node: ImageNode }): ReactElement | null {
  const { hasFailed, handleError } = useLoadRetry();
  const [isLoaded, setIsLoaded] = useState(false);

  if (hasFailed) {
    return null;
  }
  return (
    <img
      className={styles.node}
      style={{ ...node.frame, objectFit: node.fit, opacity: isLoaded ? 1 : 0 }}
      src={node.url}
      alt={node.description}
      onLoad={() => setIsLoaded(true)}
      onError={handleError}
    />
  );
}
