<resources>
    <color name="brand">#C6432A</color>
    <color name="launch_background">#C6432A</color>
</resources>
