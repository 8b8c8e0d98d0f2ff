<resources>
    <color name="background">#17120F</color>
    <color name="primary">#F28E5F</color>
</resources>
