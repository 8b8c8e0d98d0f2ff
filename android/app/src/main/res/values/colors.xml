<resources>
    <color name="background">#FBF7F0</color>
    <color name="primary">#B0461C</color>
    <color name="ic_launcher_background">#FCEBDF</color>
</resources>
