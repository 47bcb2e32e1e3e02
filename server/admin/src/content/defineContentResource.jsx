import { DeleteRecordButton } from '../components/ActionButton.jsx';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ContentFilters } from './ContentParts.jsx';

/** Returns the `<Resource>` props of one kind of content, whose text is under `content.<name>`. */
export function defineContentResource({ name, icon, Row, Inputs }) {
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
  const Create = () => (
    <CreatePage title={getKey('create')}>
      <Inputs />
    </CreatePage>
  );
  const Edit = () => (
    <EditPage title={getKey('edit')} actions={<DeleteRecordButton />}>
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
