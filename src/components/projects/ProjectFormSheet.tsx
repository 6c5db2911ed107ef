import { useState, type ReactElement } from 'react';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { resolveSitePressure } from '../../lib/records/site';
import { projectSchema, type Project } from '../../lib/storage/recordSchemas';
import type { FieldValue } from '../../lib/units/draft';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../overlays/FormSheet';
import { SiteFields } from './SiteFields';
import { useProjectUpdate } from './useProjectUpdate';

/** Edits the active project or, with `isNew`, creates one. */
export function ProjectFormSheet({
  initialDetails,
  isNew,
}: {
  initialDetails: Project;
  isNew?: boolean;
}): ReactElement {
  const { translate } = useFormatter();
  const { createProject } = useActions();
  const updateProject = useProjectUpdate();
  const overlay = useOverlay();
  const [details, setDetails] = useState(initialDetails);
  const [typedValue, setTypedValue] = useState<FieldValue | null>(null);

  const pressureKPa =
    typedValue === null
      ? details.pressureKPa
      : resolveSitePressure(details.pressureSource, typedValue);
  const site = { ...details, pressureKPa: pressureKPa ?? details.pressureKPa };
  const project = projectSchema.safeParse({
    ...details,
    name: details.name?.trim() || null,
    pressureKPa,
  }).data;

  function saveProject(): void {
    if (!project) return;
    if (!isNew) updateProject(project, overlay.close);
    else if (createProject(project)) overlay.close();
  }

  return (
    <FormSheet
      title={translate(isNew ? 'project.new' : 'project.edit')}
      isEdited={details !== initialDetails || typedValue !== null}
      isValid={project !== undefined}
      onSave={saveProject}
    >
      <TextField
        label={translate('project.name')}
        placeholder={translate('project.defaultName')}
        value={details.name ?? ''}
        onChangeText={(name) => setDetails({ ...details, name })}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={isNew}
      />
      <TextField
        label={translate('project.client')}
        placeholder={translate('field.optional')}
        value={details.client}
        onChangeText={(client) => setDetails({ ...details, client })}
        maxLength={MAX_LABEL_LENGTH}
      />
      <SiteFields
        site={site}
        typedValue={typedValue}
        onType={setTypedValue}
        onChange={(changes) => {
          setDetails({ ...site, ...changes });
          setTypedValue(null);
        }}
      />
    </FormSheet>
  );
}
