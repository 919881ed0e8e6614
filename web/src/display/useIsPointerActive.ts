import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 2_500;

/** Returns true for a short time after each mouse movement. */
export function useIsPointerActive(): boolean {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    let idleTimeout: number | undefined;
    function handleMouseMove(): void {
      setIsActive(true);
      window.clearTimeout(idleTimeout);
      idleTimeout = window.setTimeout(() => setIsActive(false), IDLE_TIMEOUT_MS);
    }
    document.addEventListener('mousemove', handleMouseMove);
    return () => {
      window.clearTimeout(idleTimeout);
      document.removeEventListener('mousemove', handleMouseMove);
    };
  }, []);

  return isActive;
}
