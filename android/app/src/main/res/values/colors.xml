<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat those in src/ui/shared/theme. -->
<resources>
    <color name="window_background">#F3F5F7</color>
    <color name="primary">#047857</color>
    <color name="icon_background">#047857</color>
    <color name="widget_gradient_start">#065F46</color>
    <color name="widget_gradient_end">#053B2E</color>
    <color name="widget_text">#FFFFFF</color>
    <color name="widget_text_secondary">#BBF0DA</color>
    <color name="widget_divider">#33FFFFFF</color>
    <color name="widget_pitch_line">#17FFFFFF</color>
</resources>
