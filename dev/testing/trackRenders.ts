import { screen } from '@testing-library/react-native';

function isInside(node, component) {
  return node !== null && (node.type === component || isInside(node.parent, component));
}

/** Returns a function that counts the elements inside and outside `component` that have since got new props. */
export function trackRenders(component) {
  expect(screen.UNSAFE_queryAllByType(component)).not.toHaveLength(0);
  const listNodes = () => screen.UNSAFE_root.findAll(node => node.props !== null);
  const propsByNode = new Map(listNodes().map(node => [node, node.props]));
  return () => {
    const renderedNodes = listNodes().filter(node => node.props !== propsByNode.get(node));
    const insideCount = renderedNodes.filter(node => isInside(node, component)).length;
    return { hasRenderedInside: insideCount > 0, outsideCount: renderedNodes.length - insideCount };
  };
}
