import { SensorFrame } from '@/device/views/SensorFrame';
import { Viewfinder as Webcam } from '@/device/views/Viewfinder';
import type { ViewfinderProps, ViewfinderState } from '@/services/ports/views';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { cameraPicture } from '../cameraPictures';
import { useSwitches } from '../switches';
import { fill } from './fill';

let shotsTaken = 0;
const countShot = () => (shotsTaken += 1);

function PictureViewfinder({
  ref,
  torch,
  zoom,
  onState,
  state,
}: ViewfinderProps & { state: ViewfinderState }) {
  const [shot, setShot] = useState(shotsTaken);
  const [picture, setPicture] = useState<string>();

  const report = useEffectEvent(onState);
  useEffect(() => report(state), [state]);

  useEffect(() => {
    const showing = cameraPicture(shot);
    void showing.then(setPicture);
    return () => void showing.then(URL.revokeObjectURL);
  }, [shot]);

  useImperativeHandle(ref, () => ({
    capture() {
      const next = countShot();
      setShot(next);
      return cameraPicture(next - 1);
    },
  }));

  if (state !== 'ready') return null;
  const lens = { scale: 1 + zoom * 3, filter: torch ? 'brightness(1.15)' : undefined };
  return (
    <SensorFrame>
      <div aria-busy={!picture} style={{ ...fill, overflow: 'hidden' }}>
        {picture && (
          <img alt="" src={picture} draggable={false} style={{ ...fill, ...lens, objectFit: 'cover' }} />
        )}
      </div>
    </SensorFrame>
  );
}

export function Viewfinder(props: ViewfinderProps) {
  const { camera } = useSwitches();
  if (camera === 'webcam') return <Webcam {...props} />;
  return <PictureViewfinder {...props} state={camera === 'pictures' ? 'ready' : camera} />;
}
