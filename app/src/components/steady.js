import {createContext, memo, useContext} from 'react';

/**
 * A container that is not rendered again when only its children change. A scroll view or animated
 * view costs far more to render than the figure that changes inside it each second.
 */
export const steady = Container => {
  // A context for each kind, or a change in an outer container would wake all those inside it.
  const Content = createContext(null);
  const Outlet = () => useContext(Content);
  const Shell = memo(props => (
    <Container {...props}>
      <Outlet />
    </Container>
  ));
  return ({children, ...props}) => (
    <Content value={children}>
      <Shell {...props} />
    </Content>
  );
};
