/** Stands for every lucide icon. Each is a dozen components that only a phone's SVG view can draw. */
export default 'Icon';
