/*
 * The native half of React Native's renderer. React commits a tree of views, each
 * `{tag, name, props, children}` and never changed once committed. Each commit is laid out, and
 * the views whose place changed are told, as on a phone.
 */
const PRIORITIES = {Default: 0, Discrete: 1, Continuous: 2, Idle: 3};
const VIEW = Symbol('view');
const PAGER_COMMANDS = ['setPage', 'setPageWithoutAnimation'];

export const isSheet = view => view.name.endsWith('ModalHostView');
export const textOf = view => view.props.text ?? view.children.map(textOf).join('');

/** `layOut(views)` gives, or promises, `[tag, frame]` for the views that it has placed anew. */
export const installFabric = ({app, layOut, insets}) => {
  const fibers = new Map();
  const names = new Map();
  const listening = new Set();
  const pages = new Map();
  let dispatch;

  // What React holds. It has the tag, which is how Reanimated's copy of it names the view.
  const handleOf = view => {
    const handle = new app.global.Object();
    handle.tag = view.tag;
    handle[VIEW] = view;
    if (view.props.onLayout) listening.add(view.tag);
    return handle;
  };
  const clone = (handle, {props, children}) => {
    const view = handle[VIEW];
    // On iOS a modal is removed only once the system says that it has gone.
    if (isSheet(view) && props?.visible === false) fabric.fire(view.tag, 'topDismiss', {});
    return handleOf({
      ...view,
      props: props ? {...view.props, ...props} : view.props,
      children: children ?? view.children,
    });
  };

  const placed = (tag, frame) => {
    if (JSON.stringify(frame) === JSON.stringify(fabric.frames.get(tag))) return;
    fabric.frames.set(tag, frame);
    if (listening.has(tag)) fabric.fire(tag, 'topLayout', {layout: frame});
    if (names.get(tag) === 'RNCSafeAreaProvider')
      fabric.fire(tag, 'topInsetsChange', {insets, frame});
  };

  const layOutCommits = async () => {
    fabric.layingOut = true;
    for (let done; done !== fabric.views;) {
      await new Promise(setImmediate);
      done = fabric.views;
      for (const [tag, frame] of await layOut(done)) placed(tag, frame);
    }
    fabric.layingOut = false;
  };

  const manager = {
    createNode: (tag, name, _root, props, fiber) => {
      fibers.set(tag, fiber);
      names.set(tag, name);
      return handleOf({tag, name, props: props ?? {}, children: []});
    },
    cloneNodeWithNewProps: (handle, props) => clone(handle, {props}),
    cloneNodeWithNewChildren: handle => clone(handle, {children: []}),
    cloneNodeWithNewChildrenAndProps: (handle, props) => clone(handle, {props, children: []}),
    appendChild: (parent, child) => parent[VIEW].children.push(child[VIEW]),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child[VIEW]),
    completeRoot: (_root, views) => {
      fabric.views = views;
      fabric.commits++;
      if (!fabric.layingOut) layOutCommits();
    },
    dispatchCommand: ({tag}, command, [position]) => {
      if (!PAGER_COMMANDS.includes(command)) return;
      pages.set(tag, position);
      fabric.fire(tag, 'topPageSelected', {position});
    },
    registerEventHandler: handler => (dispatch = handler),
    unstable_getCurrentEventPriority: () => PRIORITIES.Default,
  };
  for (const [name, priority] of Object.entries(PRIORITIES)) {
    manager[`unstable_${name}EventPriority`] = priority;
  }
  app.global.nativeFabricUIManager = new Proxy(manager, {
    get: (known, name) => known[name] ?? (() => {}),
  });

  const isShown = ({props}) => props.display !== 'none' && props.activityState !== 0;

  const fabric = {
    views: [],
    frames: new Map(),
    commits: 0,
    layingOut: false,
    fiberOf: view => fibers.get(view.tag),
    fire: (tag, type, event) => app.post(() => dispatch(fibers.get(tag), type, app.copy(event))),

    /** The children that the fan can see: of a stack its top screen, and of a pager its page. */
    shownIn: ({tag, name, props, children}) => {
      if (name === 'RNSScreenStack') return children.slice(-1);
      if (name !== 'RNCViewPager') return children.filter(isShown);
      return children.filter((_, index) => index === (pages.get(tag) ?? props.initialPage ?? 0));
    },
    shown: (views = fabric.views, all = []) => {
      for (const view of views) {
        all.push(view);
        fabric.shown(fabric.shownIn(view), all);
      }
      return all;
    },
  };
  return fabric;
};
