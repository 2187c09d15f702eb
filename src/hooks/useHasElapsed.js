import {useEffect, useState} from 'react';

/** Becomes true `delay` milliseconds after the component mounts. */
const useHasElapsed = delay => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), delay);
    return () => clearTimeout(timeoutId);
  }, [delay]);
  return hasElapsed;
};

export default useHasElapsed;
