import { useState, type ReactElement } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { resolveSitePressure } from '../../lib/records/site';
import type { FieldValue } from '../../lib/units/draft';
import { selectActiveProject } from '../../store/selectors';
import { SiteFields } from '../projects/SiteFields';
import { useProjectUpdate } from '../projects/useProjectUpdate';

/** The active project's site. A typed pressure applies on submit, never keystroke by keystroke. */
export function ActiveSiteFields(): ReactElement {
  const project = useAppState(selectActiveProject);
  const updateProject = useProjectUpdate();
  const [typedValue, setTypedValue] = useState<FieldValue | null>(null);

  function submitPressure(): void {
    const pressureKPa =
      typedValue === null ? null : resolveSitePressure(project.pressureSource, typedValue);
    if (pressureKPa === null) return;
    setTypedValue(null);
    updateProject({ pressureKPa });
  }

  return (
    <SiteFields
      site={project}
      typedValue={typedValue}
      onType={setTypedValue}
      onSubmit={submitPressure}
      onChange={(changes) => {
        setTypedValue(null);
        updateProject(changes);
      }}
    />
  );
}
