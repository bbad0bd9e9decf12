import { useState } from 'react';
import { CrewsSegment } from '../../callouts/components/CrewsSegment';
import { GearSegment } from '../../gear/components/GearSegment';
import { MembersSegment } from './MembersSegment';

const SEGMENT_COMPONENTS = { members: MembersSegment, crews: CrewsSegment, gear: GearSegment };

export function CompanyRoster({ company }) {
  const [segment, setSegment] = useState('members');
  const Segment = SEGMENT_COMPONENTS[segment];
  return <Segment company={company} segment={segment} onSegmentChange={setSegment} />;
}
