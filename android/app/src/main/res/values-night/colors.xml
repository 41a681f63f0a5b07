<resources>
    <color name="launch_background">#151110</color>
</resources>
