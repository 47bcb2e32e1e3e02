import { useState } from 'react';
import { DeleteRecordButton } from '../components/ActionButton.jsx';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { generateRequestId } from '../utils/generateRequestId.js';
import { ContentFilters } from './ContentParts.jsx';

// On a phone, the publication switch is far below the pinned button.
function getSaveLabel(values, record) {
  if (values.published) {
    return record?.published ? 'ra.action.save' : 'content.publish';
  }
  return record?.published ? 'content.unpublish' : 'content.saveDraft';
}

/** Returns the `<Resource>` props of one kind of content, whose text is under `content.<name>`. */
export function defineContentResource({
  name,
  icon,
  Row,
  Inputs,
  defaultValues,
  deleteWarning,
}) {
  const getKey = suffix => `content.${name}.${suffix}`;
  const List = () => (
    <ListPage
      title={getKey('title')}
      subtitle={getKey('subtitle')}
      createLabel={getKey('create')}
      filters={<ContentFilters />}
      Row={Row}
      empty={{
        icon,
        title: getKey('emptyTitle'),
        message: getKey('emptyMessage'),
      }}
    />
  );
  const Create = () => {
    const [clientRequestId] = useState(generateRequestId);
    return (
      <CreatePage
        title={getKey('create')}
        defaultValues={defaultValues}
        getSaveLabel={getSaveLabel}
        transform={values => ({ ...values, clientRequestId })}
      >
        <Inputs />
      </CreatePage>
    );
  };
  const Edit = () => (
    <EditPage
      title={getKey('edit')}
      getSaveLabel={getSaveLabel}
      actions={<DeleteRecordButton message={deleteWarning} />}
    >
      <Inputs />
    </EditPage>
  );
  return {
    name,
    icon,
    list: List,
    create: Create,
    edit: Edit,
    recordRepresentation: 'title',
  };
}
